import { expect, it } from 'vitest';
import { buildCashSale, buildTender, refundUnits } from '../../test/ledgerBuilders';
import type { SaleDraft } from './buildSale';
import { validateSale } from './validateSale';

const sale = buildCashSale(1200, { qty: 2 });
const refund = refundUnits(sale, [1]);

function changePart(draft: SaleDraft, part: 'lines' | 'payments' | 'stockMoves', changes: object) {
  return { ...draft, [part]: [{ ...draft[part][0], ...changes }] };
}

it.each([
  ['a sale', sale],
  ['a refund', refund],
  ['cash with change', changePart(sale, 'payments', { tenderedCents: 5000 })],
  ['a sale of 0.00 € with no tender', buildCashSale(1200, { discountPct: 100 })],
  ['a refund line a cent off the formulas', refundUnits(buildCashSale(999, { qty: 2 }), [1])],
])('accepts %s', (_title, draft) => {
  expect(validateSale(draft)).toBeNull();
});

it.each([
  ['a wrong grossCents', { ...sale, grossCents: 2399, payments: [buildTender('card', 2399)] }],
  ['a wrong vatCents', { ...sale, vatCents: 401 }],
  ['a wrong marginCents', { ...sale, marginCents: 801 }],
  ['a line total that ignores its discount', changePart(sale, 'lines', { discountPct: 10 })],
  ['a line VAT of another rate', changePart(sale, 'lines', { vatRate: 5.5 })],
  ['no payment', { ...sale, payments: [] }],
  ['an overpayment', { ...sale, payments: [buildTender('card', 2401)] }],
  ['change on a card', changePart(sale, 'payments', { method: 'card', tenderedCents: 5000 })],
  ['less cash tendered than applied', changePart(sale, 'payments', { tenderedCents: 2000 })],
  ['more units moved than sold', changePart(sale, 'stockMoves', { delta: -3 })],
  ['a move of an item that is on no line', changePart(sale, 'stockMoves', { itemId: sale.id })],
  ['a refund that pays out too much', changePart(refund, 'payments', { amountCents: -1201 })],
])('reports totals_mismatch for %s', (_title, draft) => {
  expect(validateSale(draft)).toBe('totals_mismatch');
});

it.each<[string, SaleDraft]>([
  ['a refund of no unit', refundUnits(sale, [0])],
  ['a zero qty', changePart(sale, 'lines', { qty: 0 })],
  ['negative lines without originalSaleId', { ...refund, originalSaleId: null, refundReason: null }],
  ['a negative tender', { ...sale, payments: [buildTender('card', 2500), buildTender('cash', -100)] }],
  ['a repeated line id', { ...sale, lines: [...sale.lines, ...sale.lines] }],
  ['a sale that adds stock', changePart(sale, 'stockMoves', { delta: 2 })],
  ['a sale with a refundReason', { ...sale, refundReason: 'corked' }],
  ['a refund without a reason', { ...refund, refundReason: null }],
  ['a refund of itself', { ...refund, originalSaleId: refund.id }],
  ['a refund that earns points', { ...refund, pointsEarned: 1 }],
  ['a refund line without originalLineId', changePart(refund, 'lines', { originalLineId: null })],
])('reports malformed for %s', (_title, draft) => {
  expect(validateSale(draft)).toBe('malformed');
});
