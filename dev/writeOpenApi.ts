import { buildOpenApiDocument } from '@muselet/backend/http/openApi';
import { runCommand } from '@muselet/backend/runCommand';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { format, resolveConfig } from 'prettier';

const OUTPUT_PATH = join(import.meta.dirname, '../docs/openapi.json');

runCommand(async () => {
  const json = JSON.stringify(await buildOpenApiDocument());
  await writeFile(OUTPUT_PATH, await format(json, { ...(await resolveConfig(OUTPUT_PATH)), parser: 'json' }));
  console.log(`Wrote ${OUTPUT_PATH}`);
});
