import { Random } from '@muselet/dev/seed/random';
import { buildRandomCart, buildRandomRefund, payCartRandomly } from '@muselet/dev/seed/randomSales';
import { ShopClient } from '@muselet/dev/shopClient';
import {
  addTotals,
  createEmptyTotals,
  DEFAULT_LOYALTY_RULE,
  groupBy,
  sumBy,
  sumDayFigures,
  VAT_RATES,
} from '@muselet/domain';
import { buildItem } from '@muselet/domain/testing';
import ExcelJS from 'exceljs';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { downloadDocument } from '../../test/documentDownloads';
import { setUpTestBackend } from '../../test/testBackend';

// The history crosses the change to summer time and the end of a month.
const DAYS = ['2026-03-27', '2026-03-28', '2026-03-29', '2026-03-30', '2026-03-31', '2026-04-01'];
const FULL_RANGE = { from: DAYS[0], to: DAYS[5] };
const backend = setUpTestBackend();
const zReports = [];
let owner;

/** Each evening has 20 sales or refunds until after midnight. A second register syncs only every third day. */
beforeAll(async () => {
  const random = new Random(7);
  backend.clock.setTime(`${DAYS[0]}T08:00:00Z`);
  owner = await ShopClient.createShop(backend, { name: 'Cave d’Été' });
  const offlineRegister = owner.addDevice();
  await offlineRegister.reserveNumbers('Cellar');
  const items = Array.from({ length: 8 }, (_, index) =>
    buildItem({
      name: `=SUM(${index})`,
      category: `Category ${index % 3}`,
      vatRate: VAT_RATES[index % 4],
      basePriceCents: random.nextInteger(199, 4999),
      costCents: random.nextInteger(0, 1500),
    }),
  );
  const refundableSales = [];
  const lateRecords = [];
  const buildDraft = () => payCartRandomly(random, buildRandomCart(random, items), DEFAULT_LOYALTY_RULE);

  for (const [dayIndex, day] of DAYS.entries()) {
    backend.clock.setTime(`${day}T15:00:00Z`);
    lateRecords.push({ type: 'sale', data: await offlineRegister.numberSale(buildDraft()) });
    for (let index = 0; index < 20; index += 1) {
      if (refundableSales.length > 0 && random.nextBoolean(0.2))
        await owner.recordSale(buildRandomRefund(random, refundableSales.shift()));
      else refundableSales.push(await owner.recordSale(buildDraft()));
      backend.clock.advanceTime(30 * 60_000);
    }
    if (dayIndex % 3 === 2) await offlineRegister.pushAll(lateRecords.splice(0));
    zReports.push(await owner.closeDay({ acknowledgedDeviceIds: [offlineRegister.deviceId] }));
  }
});

beforeEach(() => backend.clock.setTime(zReports.at(-1).closedAt));

async function downloadSheet(type, range, language = 'en') {
  const { bytes, fileName } = await downloadDocument(owner, 'exportAccounts', { type, language, ...range });
  const [sheet] = (await new ExcelJS.Workbook().xlsx.load(bytes)).worksheets;
  const [headers, ...valueRows] = sheet.getSheetValues().slice(1);
  const rows = valueRows.map((values) =>
    Object.fromEntries(headers.flatMap((header, index) => [[header, values[index]]])),
  );
  return { sheet, rows, fileName };
}

function sumCentsBy(rows, getKey, header) {
  return Object.fromEntries(
    [...groupBy(rows, getKey)].map(([key, group]) => [
      key,
      sumBy(group, (row) => Math.round(row[header] * 100)),
    ]),
  );
}

it('has refunds and late sales in its history', () => {
  expect(zReports.every(({ refundCount }) => refundCount > 0)).toBe(true);
  expect(Object.keys(zReports[2].totalsByBusinessDay).sort()).toEqual(DAYS.slice(0, 3));
});

describe.each([
  FULL_RANGE,
  { from: DAYS[1], to: DAYS[1] },
  { from: DAYS[2], to: DAYS[4] },
  { from: '2025-01-01', to: '2025-12-31' },
])('from $from to $to', (range) => {
  function sumZTotals() {
    return zReports
      .flatMap(({ totalsByBusinessDay }) => Object.entries(totalsByBusinessDay))
      .filter(([day]) => range.from <= day && day <= range.to)
      .reduce((sum, [, totals]) => addTotals(sum, totals), createEmptyTotals());
  }

  it('statistics equal the Zs', async () => {
    const { days, categories, paymentsByMethod } = await owner.request('getStatistics', range);
    const expected = sumZTotals();

    expect(expected).toMatchObject(sumDayFigures(days));
    expect(paymentsByMethod).toEqual(expected.paymentsByMethod);
    expect(sumBy(categories, (row) => row.marginCents)).toBe(expected.marginCents);
    expect(sumBy(categories, (row) => row.grossCents)).toBe(expected.grossCents);
  });

  it.each(['journal', 'vat'])('the %s export equals the Zs for each rate', async (type) => {
    const { rows } = await downloadSheet(type, range);
    const getRate = (row) => Math.round(row['VAT rate'] * 1000) / 10;
    const expected = sumZTotals();

    expect(sumCentsBy(rows, getRate, 'VAT')).toEqual(expected.vatByRate);
    expect(sumCentsBy(rows, getRate, 'Net')).toEqual(expected.netByRate);
    expect(sumBy(rows, (row) => Math.round(row.Gross * 100))).toBe(expected.grossCents);
  });

  it('the payments export equals the Zs for each method', async () => {
    const { rows } = await downloadSheet('payments', range);

    expect(sumCentsBy(rows, (row) => row['Payment method'].toLowerCase(), 'Amount')).toEqual(
      sumZTotals().paymentsByMethod,
    );
  });
});

it('gives each journal row the number of the Z that counted it', async () => {
  const { rows } = await downloadSheet('journal', FULL_RANGE);

  expect(sumCentsBy(rows, (row) => row['Z no.'], 'Gross')).toEqual(
    Object.fromEntries(zReports.map(({ number, grossCents }) => [number, grossCents])),
  );
});

it('writes typed, formatted cells under a frozen header, and no formula', async () => {
  const { sheet, rows } = await downloadSheet('journal', FULL_RANGE);

  expect(sheet.views).toMatchObject([{ state: 'frozen', ySplit: 1 }]);
  expect(rows[0]).toMatchObject({
    'Business day': new Date('2026-03-27T00:00Z'),
    'Date and time': new Date('2026-03-27T16:00Z'),
    'Receipt no.': 501,
    Item: expect.stringMatching(/^=SUM/),
    Gross: expect.any(Number),
  });
  expect(['A2', 'L2', 'O2'].map((address) => sheet.getCell(address).numFmt)).toEqual([
    'dd/mm/yyyy',
    '0.0#%',
    '#,##0.00 "€"',
  ]);
});

it('names the file and its columns in French, with one row for each rate', async () => {
  const { rows, fileName } = await downloadSheet('vat', FULL_RANGE, 'fr');

  expect(fileName).toBe('cave-d-ete-recapitulatif-de-tva-2026-03-27-2026-04-01.xlsx');
  expect(rows.map((row) => row['Taux de TVA'])).toEqual([0.2, 0.1, 0.055, 0.021]);
});

it('rejects a reversed range', async () => {
  const range = { from: DAYS[1], to: DAYS[0] };

  await expect(owner.request('getStatistics', range)).rejects.toMatchObject({ code: 'invalid_range' });
  expect((await downloadDocument(owner, 'exportAccounts', { type: 'vat', ...range })).status).toBe(400);
});
