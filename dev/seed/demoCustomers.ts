import {
  EMPTY_CUSTOMER_FIELDS,
  isRefund,
  toSearchWords,
  type CustomerFields,
  type LoyaltyRule,
  type PriceList,
} from '@muselet/domain';
import { randomUUID } from 'node:crypto';
import { ShopClient } from '../shopClient';

// Every name, address and number here is invented. The phone numbers are in the range that France reserves for fiction.
const FIRST_NAMES = [
  'Camille',
  'Julien',
  'Inès',
  'Mathieu',
  'Léa',
  'Karim',
  'Chloé',
  'Étienne',
  'Margaux',
  'Hugo',
  'Anaïs',
  'Théo',
  'Salomé',
];
const LAST_NAMES = [
  'Berthier',
  'Morel',
  'Garnier',
  'Faure',
  'Benali',
  'Lambert',
  'Perrin',
  'Nguyen',
  'Roussel',
  'Da Silva',
  'Chevalier',
];
const PRIVATE_CUSTOMER_COUNT = 36;
const BUSINESS_NAMES = ['Bistrot du Quai', 'La Table d’en Haut', 'Hôtel des Traboules'];

export const DEMO_LOYALTY_RULE: LoyaltyRule = {
  pointsPerEuro: 1,
  centsPerPoint: 4,
  minRedeem: 100,
  excludedCategories: ['Services'],
};

export type DemoCustomer = CustomerFields & { id: string };

export function buildDemoPriceList(name: string, defaultPercent: number): PriceList {
  return { id: randomUUID(), shopId: '', name, defaultPercent, overrides: {}, deleted: false, revision: 0 };
}

export function buildDemoCustomer(
  index: number,
  name = `${FIRST_NAMES[index % FIRST_NAMES.length]} ${LAST_NAMES[index % LAST_NAMES.length]}`,
): DemoCustomer {
  return {
    ...EMPTY_CUSTOMER_FIELDS,
    id: randomUUID(),
    name,
    email: `${toSearchWords(name).join('.')}@example.com`,
    phone: `06 39 98 ${10 + (index % 90)} ${10 + ((index * 37) % 90)}`,
    marketingConsent: index % 4 !== 3,
  };
}

export function buildDemoCustomers(tradeList: PriceList, clubList: PriceList): DemoCustomer[] {
  const businesses = BUSINESS_NAMES.map((name, index) => ({
    ...buildDemoCustomer(PRIVATE_CUSTOMER_COUNT + index, name),
    priceListId: tradeList.id,
    company: `SARL ${name}`,
    billingAddress: `${index + 3} quai des Tonneliers\n69002 Lyon`,
    legalId: `000 000 000 0001${index}`,
    vatNumber: `FR0${index} 000000000`,
    notes: 'Livraison le mardi matin.',
  }));
  const people = Array.from({ length: PRIVATE_CUSTOMER_COUNT }, (_, index) => ({
    ...buildDemoCustomer(index),
    priceListId: index % 9 === 1 ? clubList.id : null,
  }));
  return [...businesses, ...people];
}

export async function addDemoCustomers(
  owner: ShopClient,
  customers: readonly DemoCustomer[],
  priceLists: readonly PriceList[],
): Promise<void> {
  await owner.request('updateLoyaltyRule', DEMO_LOYALTY_RULE);
  for (const priceList of priceLists) await owner.request('savePriceList', priceList);
  await owner.pushAll(
    customers.map((customer) => ({
      type: 'customer',
      data: { ...customer, updatedAt: owner.getTimestamp() },
    })),
  );
}

export async function issueDemoInvoices(
  owner: ShopClient,
  customers: readonly DemoCustomer[],
): Promise<void> {
  for (const { id, company, billingAddress, legalId, vatNumber } of customers) {
    if (company === null || billingAddress === null) continue;
    const { sales } = await owner.request('listSales', { customerId: id });
    for (const sale of sales
      .filter((candidate) => !isRefund(candidate))
      .slice(0, 2)
      .reverse()) {
      await owner.request('issueInvoice', {
        saleId: sale.id,
        buyer: { name: company, address: billingAddress, legalId, vatNumber },
      });
    }
  }
}

export async function addDemoCampaigns(owner: ShopClient): Promise<void> {
  const sentId = randomUUID();
  await owner.request('saveCampaign', {
    id: sentId,
    subject: 'Nos champagnes de vignerons sont arrivés',
    body: 'Bonjour,\n\nTrois cuvées de la **Maison Aubry-Noël** vous attendent à la cave.\n\nÀ très vite !',
    segment: { kind: 'category', category: 'Bulles' },
    language: 'fr',
  });
  await owner.request('sendCampaign', { id: sentId });
  await owner.waitForCampaign(sentId);
  await owner.request('saveCampaign', {
    id: randomUUID(),
    subject: 'Dégustation samedi : les crus du Beaujolais',
    body: 'Bonjour,\n\nRendez-vous **samedi de 15 h à 19 h** pour goûter :\n\n- Morgon Côte du Py\n- Fleurie\n- Brouilly, *en magnum*\n\n[Réserver ma place](https://example.com/degustation)',
    segment: { kind: 'all' },
    language: 'fr',
  });
}
