import { ApiError, MAX_IMPORT_COLUMNS, MAX_IMPORT_UNZIPPED_BYTES } from '@muselet/domain';
import { fork } from 'node:child_process';
import { finished } from 'node:stream/promises';
import pLimit from 'p-limit';
import yauzl from 'yauzl';

const READER_MODULE = new URL('workbookReaderProcess.ts', import.meta.url);
const READER_HEAP_MB = 512;
const READER_TIMEOUT_MS = 60_000;
const limitReaders = pLimit(2);

export interface Worksheet {
  sheet: string;
  data: unknown[][];
}

function createUnreadableError(): ApiError {
  return new ApiError('unreadable_file', 'The file is not a readable XLSX workbook');
}

/** Inflates each entry without keeping it. yauzl fails as soon as one exceeds the size that it declares. */
async function assertUnzippedSize(bytes: Buffer): Promise<void> {
  let totalBytes = 0;
  try {
    const archive = await yauzl.fromBufferPromise(bytes);
    for await (const entry of archive.eachEntry()) {
      totalBytes += entry.uncompressedSize;
      if (totalBytes > MAX_IMPORT_UNZIPPED_BYTES) break;
      await finished((await archive.openReadStreamPromise(entry)).resume());
    }
  } catch {
    throw createUnreadableError();
  }
  if (totalBytes > MAX_IMPORT_UNZIPPED_BYTES) {
    throw new ApiError(
      'file_too_large',
      `The workbook is larger than ${MAX_IMPORT_UNZIPPED_BYTES} bytes unzipped`,
    );
  }
}

/** A tiny workbook can declare billions of cells, so it is parsed in a process with its own memory limit. */
function runReaderProcess(bytes: Buffer): Promise<Worksheet[]> {
  return new Promise((resolve, reject) => {
    const reader = fork(READER_MODULE, {
      cwd: new URL('.', READER_MODULE),
      execArgv: ['--import', 'tsx', `--max-old-space-size=${READER_HEAP_MB}`],
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
      timeout: READER_TIMEOUT_MS,
    });
    reader.once('message', (worksheets: Worksheet[] | false) => {
      if (worksheets === false) reject(createUnreadableError());
      else resolve(worksheets);
      reader.kill();
    });
    reader.once('exit', () =>
      reject(new ApiError('file_too_large', 'The workbook needs too much memory or time to read')),
    );
    reader.once('error', reject);
    reader.send({ bytes, maxColumnCount: MAX_IMPORT_COLUMNS });
  });
}

export async function readWorkbook(bytes: Buffer): Promise<Worksheet[]> {
  await assertUnzippedSize(bytes);
  return limitReaders(() => runReaderProcess(bytes));
}
