import {
  EMPTY_CUSTOMER_FIELDS,
  toSearchWords,
  type CustomerFields,
  type LoyaltyRule,
  type PriceList,
} from '@muselet/domain';
import { randomUUID } from 'node:crypto';
import type { ShopClient } from '../shopClient';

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

function buildDemoCustomer(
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
