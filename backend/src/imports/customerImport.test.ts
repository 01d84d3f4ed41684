import { EMPTY_CUSTOMER_FIELDS } from '@muselet/domain';
import { createTestId, TEST_TIMESTAMP } from '@muselet/domain/testing';
import { expect, it } from 'vitest';
import { planFile } from '../../test/importFiles';

const EMAIL = 'quai@example.com';
const CONSENT_CSV = `Nom;Email;Newsletter\nBistrot;${EMAIL.toUpperCase()};oui`;

function buildCustomer(fields) {
  return { ...EMPTY_CUSTOMER_FIELDS, id: createTestId(), name: 'Bistrot', consentUpdatedAt: null, ...fields };
}

it('joins names and addresses, and opens the points balance', async () => {
  const priceList = { id: createTestId(), name: 'Cafés' };
  const plan = await planFile(
    'customers',
    `Nom;Prénom;E-mail;Tél.;Points;Tarif;Adresse;CP;Ville\nLefèvre;Hélène;${EMAIL};612345678;120;CAFES;3 quai Saint-Antoine;69002.0;Lyon`,
    { priceLists: [priceList] },
  );

  expect(plan.customers).toMatchObject([
    {
      name: 'Hélène Lefèvre',
      email: EMAIL,
      phone: '0612345678',
      priceListId: priceList.id,
      billingAddress: '3 quai Saint-Antoine\n69002 Lyon',
    },
  ]);
  expect(plan.deltas).toEqual([120]);
});

it('leaves the points of an existing customer alone', async () => {
  const plan = await planFile('customers', 'Nom;Points\nBistrot;120', { customers: [buildCustomer()] });

  expect(plan.records).toEqual([]);
});

it('gives no consent when the file has no consent column', async () => {
  expect((await planFile('customers', `Nom;Email\nBistrot;${EMAIL}`)).customers).toMatchObject([
    { marketingConsent: false },
  ]);
});

it('gives consent to a customer who was never asked', async () => {
  const { customers } = await planFile('customers', CONSENT_CSV, {
    customers: [buildCustomer({ email: EMAIL })],
  });

  expect(customers).toMatchObject([{ marketingConsent: true }]);
});

it('never overrides an unsubscribe', async () => {
  const customers = [buildCustomer({ email: EMAIL, consentUpdatedAt: TEST_TIMESTAMP })];

  expect((await planFile('customers', CONSENT_CSV, { customers })).records).toEqual([]);
});

it('does not subscribe an unsubscribed address through another customer', async () => {
  const customers = [buildCustomer({ email: EMAIL, consentUpdatedAt: TEST_TIMESTAMP }), buildCustomer()];
  const plan = await planFile('customers', `Muselet ID;Email;Newsletter\n${customers[1].id};${EMAIL};oui`, {
    customers,
  });

  expect(plan.customers[1]).toMatchObject({ email: EMAIL, marketingConsent: false });
});

it('keeps apart two customers with one name and different emails', async () => {
  const plan = await planFile('customers', `Nom;Email\nBistrot;${EMAIL}\nBistrot;port@example.com`, {
    customers: [buildCustomer()],
  });

  expect(plan).toMatchObject({ updatedCount: 1, newCount: 1, refusals: [] });
});

it('imports a company named Total', async () => {
  expect((await planFile('customers', `Société;Email\nTotal;${EMAIL}`)).customers).toMatchObject([
    { name: 'Total' },
  ]);
});

it.each([
  ['Email', 'quai@', 'invalid_email'],
  ['Newsletter', 'peut-être', 'invalid_yes_no'],
  ['Tarif', 'Inconnu', 'unknown_price_list'],
  ['SIRET', '1,23457E+13', 'rounded_number'],
])('refuses %s %j', async (header, value, code) => {
  const plan = await planFile('customers', `Nom;${header}\nBistrot;${value}`);

  expect(plan).toMatchObject({ customers: [], refusals: [{ row: 2, columnIndex: 1, value, code }] });
});
