import { ShopClient } from '@muselet/dev/shopClient';
import { buildCartLine, buildItem, buildSaleDraft } from '@muselet/domain/testing';
import { randomUUID } from 'node:crypto';
import { PassThrough, Readable } from 'node:stream';
import { beforeEach, describe, expect, it } from 'vitest';
import { getOutcome, injectRequest } from '../../test/rawRequests';
import { buildSampleRecord } from '../../test/routeSamples';
import { setUpTestBackend } from '../../test/testBackend';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

const backend = setUpTestBackend();
let owner;

beforeEach(async () => {
  owner = await ShopClient.createShop(backend);
});

async function sendBody(name, payload, headers) {
  return (await injectRequest(backend.server, name, {}, owner.getCredentials(), { payload, headers })).json();
}

const pushRecords = async (records) => (await owner.push(records)).map(({ status, code }) => code ?? status);

describe('a body', () => {
  it.each([
    ['requestCode', 64 * KILOBYTE],
    ['refreshSession', 64 * KILOBYTE],
    ['pushRecords', 5 * MEGABYTE],
    ['runImport', 14 * MEGABYTE],
  ])('to %s above %i bytes is refused from its Content-Length alone', async (name, byteCount) => {
    const body = await sendBody(name, new PassThrough(), { 'content-length': String(byteCount + 1) });

    expect(body.code).toBe('payload_too_large');
  });

  it('without a Content-Length is refused at the limit', async () => {
    const chunks = Readable.from(Array(6).fill(Buffer.alloc(MEGABYTE, ' ')));

    expect(await sendBody('pushRecords', chunks)).toMatchObject({ code: 'payload_too_large' });
  });

  it('of exactly 5 MB is accepted by a push', async () => {
    expect(await sendBody('pushRecords', '{"records":[]}'.padEnd(5 * MEGABYTE))).toMatchObject({
      results: [],
    });
  });

  it('is not read without a valid token', async () => {
    const body = await sendBody('runImport', new PassThrough(), { Authorization: 'Bearer unknown' });

    expect(body.code).toBe('unauthorized');
  });
});

describe('a push', () => {
  it('holds at most 200 records', async () => {
    expect(await owner.push(Array(200).fill(null))).toHaveLength(200);
    expect(await getOutcome(owner.push(Array(201).fill(null)))).toBe('invalid_request');
  });

  it.each([
    [500, 'accepted'],
    [501, 'malformed'],
  ])('of a sale of %i lines is %s', async (lineCount, expectedResult) => {
    const sale = await owner.numberSale(
      buildSaleDraft({ lines: Array.from({ length: 500 }, () => buildCartLine()) }),
    );
    const lines = [...sale.lines, ...sale.lines].slice(0, lineCount);

    expect(await pushRecords([{ type: 'sale', data: { ...sale, lines } }])).toEqual([expectedResult]);
  });

  it('of a sale of a million empty lines is rejected', async () => {
    const data = { ...(await owner.numberSale()), lines: Array(1_000_000).fill({}) };

    expect(await pushRecords([{ type: 'sale', data }])).toEqual(['malformed']);
  });

  it('of a record nested 100,000 deep is rejected, and blocks no other record', async () => {
    const nestedRecord = `{"type":"sale","data":${'['.repeat(100_000)}${']'.repeat(100_000)}}`;
    const validRecord = JSON.stringify(await buildSampleRecord(owner, 'item'));

    expect(await sendBody('pushRecords', `{"records":[${nestedRecord},${validRecord}]}`)).toMatchObject({
      results: [{ code: 'malformed' }, { status: 'accepted' }],
    });
  });

  it('accepts a unit price of at most 100,000 €', async () => {
    const records = [10_000_000, 10_000_001].map((basePriceCents) => ({
      type: 'item',
      data: buildItem({ basePriceCents }),
    }));

    expect(await pushRecords(records)).toEqual(['accepted', 'malformed']);
  });

  it('of a 4 MB photo is rejected', async () => {
    const data = { id: randomUUID(), base64: '/9j/'.padEnd(4 * MEGABYTE, 'A') };

    expect(await pushRecords([{ type: 'photo', data }])).toEqual(['malformed']);
  });

  it.each([
    ['item', 'itemCount', 50_000],
    ['customer', 'customerCount', 100_000],
  ])('rejects a new %s once %s is %i', async (type, counter, limit) => {
    await backend.db
      .updateTable('shops')
      .set(counter, limit - 1)
      .where('id', '=', owner.shop.id)
      .execute();
    const records = [await buildSampleRecord(owner, type), await buildSampleRecord(owner, type)];

    expect(await pushRecords(records)).toEqual(['accepted', 'limit_exceeded']);
  });
});

it.each(['acknowledgedDeviceIds', 'acknowledgedRejectionDigests'])(
  'a close refuses an oversized %s by its length, without validating each element',
  async (field) => {
    await expect(owner.closeDay({ [field]: Array(100_000).fill(0) })).rejects.toThrow(
      `body/${field} Too big`,
    );
  },
);
