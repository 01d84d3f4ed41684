import { errorBodySchema, ROUTES, syncRecordSchema } from '@muselet/domain';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { BOUNDARY_VALUES, listFieldPaths, replaceField } from '../../test/inputMutations';
import { injectRequest, ROUTE_NAMES } from '../../test/rawRequests';
import { buildSampleRecord, createSampleShop } from '../../test/routeSamples';
import { setUpTestBackend } from '../../test/testBackend';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 15 };
const RECORD_TYPES = syncRecordSchema.options.map((option) => option.shape.type.value);
const ROUTES_WITH_INPUT = ROUTE_NAMES.filter((name) => Object.keys(ROUTES[name].input.shape).length > 0);
const INVALID_BODIES = ['', '{', 'null', '[]', '"text"', '{"__proto__":{}}', Buffer.from([0xff, 0xfe, 0])];

const backend = setUpTestBackend();
let sample;

async function replaceSampleShop() {
  sample = await createSampleShop(backend);
}

beforeAll(replaceSampleShop);

/** The fields that must be new on each request, or the route would answer from its first one and store nothing. */
const RENEWED_FIELDS = {
  closeDay: () => sample.owner.reviewDay(),
  issueInvoice: async () => ({ saleId: (await sample.owner.recordSale()).id }),
  reserveNumbers: () => ({ requestId: randomUUID() }),
};

async function buildValidInput(name) {
  return { ...sample.inputs[name], ...(await RENEWED_FIELDS[name]?.()) };
}

function sendInput(name, input, options) {
  return injectRequest(backend.server, name, input, sample.owner.getCredentials(), options);
}

function expectRefusal({ statusCode, body }, description) {
  const message = `${description} gave ${statusCode} ${body.slice(0, 300)}`;
  expect(Math.floor(statusCode / 100), message).toBe(4);
  expect(errorBodySchema.safeParse(JSON.parse(body)).success, message).toBe(true);
}

function expectSuccessOrRefusal(response, description) {
  if (response.statusCode >= 300) expectRefusal(response, description);
}

describe.each(ROUTES_WITH_INPUT)('%s', (name) => {
  const { method, input: inputSchema } = ROUTES[name];
  if (name in RENEWED_FIELDS) beforeAll(replaceSampleShop);

  it('accepts or refuses a boundary value in each field', async () => {
    for (const path of listFieldPaths(sample.inputs[name])) {
      for (const value of BOUNDARY_VALUES) {
        const response = await sendInput(name, replaceField(await buildValidInput(name), path, value));
        expectSuccessOrRefusal(response, `${path.join('.')} = ${fc.stringify(value).slice(0, 50)}`);
      }
    }
  });

  it('accepts or refuses arbitrary JSON in any fields', async () => {
    const changes = fc.dictionary(
      fc.constantFrom(...Object.keys(inputSchema.shape), 'unknownField'),
      fc.jsonValue({ stringUnit: 'binary', maxDepth: 3 }),
      { minKeys: 1, maxKeys: 2 },
    );

    await fc.assert(
      fc.asyncProperty(changes, async (fields) =>
        expectSuccessOrRefusal(await sendInput(name, { ...sample.inputs[name], ...fields }), 'The input'),
      ),
      PROPERTY_OPTIONS,
    );
  });

  if (method === 'POST' || method === 'PUT') {
    it('accepts or refuses a body that is not a JSON object', async () => {
      for (const contentType of ['application/json', 'text/plain', 'multipart/form-data', 'image/png', ';']) {
        for (const payload of INVALID_BODIES) {
          const options = { payload, headers: { 'content-type': contentType } };
          expectSuccessOrRefusal(
            await sendInput(name, sample.inputs[name], options),
            `${contentType} ${payload}`,
          );
        }
      }
    });
  }
});

describe('a refusal', () => {
  it('names the invalid field', async () => {
    const response = await sendInput('inviteMember', { email: 'not an email', role: 'cashier' });

    expect(response.json()).toEqual({ code: 'invalid_request', message: 'body/email invalid_email' });
  });

  it.each(['/sales/%E0%A4%A', '/unsubscribe/%', '/unknown'])(
    'of the path %s has an API body',
    async (url) => {
      expectRefusal(await backend.server.inject({ url }), url);
    },
  );

  it.each(['X-Shop-Id', 'X-Device-Id'])('of an invalid %s is a 400', async (header) => {
    const response = await sendInput('getDayReport', {}, { headers: { [header]: 'not-a-uuid' } });

    expect([response.statusCode, response.json().code]).toEqual([400, 'invalid_request']);
  });
});

describe('a push', () => {
  it.each(RECORD_TYPES)('gives a result to a %s with a boundary value in each field', async (type) => {
    const { owner, references } = await createSampleShop(backend);
    const buildRecord = () => buildSampleRecord(owner, type, references);
    const validRecord = await buildRecord();

    for (const path of listFieldPaths(validRecord)) {
      const records = [];
      for (const value of BOUNDARY_VALUES) records.push(replaceField(await buildRecord(), path, value));
      const results = await owner.push([...records, validRecord]).catch((error) => error.code);

      const expectedResults = records.map((record) =>
        syncRecordSchema.safeParse(record).success ? {} : { status: 'rejected', code: 'malformed' },
      );
      expect(results, path.join('.')).toMatchObject([...expectedResults, { status: 'accepted' }]);
    }

    // Whatever was stored, the shop can still be read, closed and verified.
    await owner.request('retireRegister', { deviceId: owner.deviceId });
    const { rejectedSales } = await owner.request('getDayReport', {});
    await owner.closeDay({ acknowledgedRejectionDigests: rejectedSales.map(({ digest }) => digest) });
    expect(ROUTES.pullChanges.output.safeParse(await owner.request('pullChanges', {})).error).toBeUndefined();
    expect(await owner.request('verifyLedger', {})).toMatchObject({ failure: null });
  });

  it('rejects arbitrary JSON record by record', async () => {
    const json = fc.jsonValue({ stringUnit: 'binary', maxDepth: 3 });
    const record = fc.oneof(json, fc.record({ type: fc.constantFrom(...RECORD_TYPES), data: json }));

    await fc.assert(
      fc.asyncProperty(fc.array(record, { minLength: 20 }), async (records) => {
        const results = await sample.owner.push(records);
        expect(results.map(({ code }) => code)).toEqual(records.map(() => 'malformed'));
      }),
      PROPERTY_OPTIONS,
    );
  });
});
