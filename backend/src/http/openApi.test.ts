import { documentSchema, ROUTES } from '@muselet/domain';
import { beforeAll, expect, it } from 'vitest';
import { injectRequest, ROUTE_NAMES } from '../../test/rawRequests';
import { createSampleShop } from '../../test/routeSamples';
import { setUpTestBackend } from '../../test/testBackend';
import { buildOpenApiDocument } from './openApi';

const document = await buildOpenApiDocument();
const operations = Object.fromEntries(
  Object.values(document.paths)
    .flatMap(Object.values)
    .map((operation) => [operation.operationId, operation]),
);
const backend = setUpTestBackend();
let sample;

beforeAll(async () => {
  sample = await createSampleShop(backend);
  // The first close of a later month writes the period closing.
  backend.clock.advanceTime(32 * 24 * 60 * 60_000);
  await sample.owner.closeDay();
});

it('has one operation for each route', () => {
  expect(Object.keys(operations).toSorted()).toEqual(ROUTE_NAMES.toSorted());
});

it('defines every schema that it refers to', () => {
  const references = [...JSON.stringify(document).matchAll(/"\$ref":"([^"]+)"/g)].map((match) => match[1]);
  const definitions = Object.keys(document.components.schemas).map((id) => `#/components/schemas/${id}`);

  expect(definitions).toEqual(expect.arrayContaining(references));
});

it.each([
  ['requestCode', []],
  ['createShop', [{ accessToken: [] }]],
  ['closeDay', [{ accessToken: [], shopId: [], deviceId: [] }]],
])('states the credentials of %s', (name, expectedSecurity) => {
  expect(operations[name].security).toEqual(expectedSecurity);
});

it('gives a 204 response no content', () => {
  expect(operations.requestCode.responses[204]).toEqual({ description: 'Success' });
});

it('describes each type of pushed record', () => {
  const { records } = operations.pushRecords.requestBody.content['application/json'].schema.properties;
  const types = document.components.schemas.SyncRecordInput.oneOf.map(
    ({ properties }) => properties.type.const,
  );

  expect(records).toMatchObject({ maxItems: 200, items: { $ref: '#/components/schemas/SyncRecordInput' } });
  expect(types.toSorted()).toEqual(sample.records.map(({ type }) => type).toSorted());
});

it.each(ROUTE_NAMES.filter((name) => ROUTES[name].method === 'GET'))(
  'matches the real response of %s',
  async (name) => {
    const { output } = ROUTES[name];

    const response = await injectRequest(
      backend.server,
      name,
      sample.inputs[name],
      sample.owner.getCredentials(),
    );

    expect(response.statusCode).toBe(200);
    expect(response.headers['content-type']).toContain(
      Object.keys(operations[name].responses[200].content)[0],
    );
    if (output !== documentSchema) expect(response.json()).toEqual(output.parse(response.json()));
  },
);
