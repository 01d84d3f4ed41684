import { createUniqueEmail, ShopClient } from '@muselet/dev/shopClient';
import { DEFAULT_LOYALTY_RULE, type RouteInput, type RouteName, type SyncRecord } from '@muselet/domain';
import { buildCartLine, buildItem, buildSaleDraft, TEST_SHOP_FIELDS } from '@muselet/domain/testing';
import { randomUUID } from 'node:crypto';
import { SoftwareAuthenticator } from './softwareAuthenticator';
import type { TestBackend } from './testBackend';

/** Appears in every name and text of a sample shop. */
export const SAMPLE_TEXT = 'Confidential';

const SHOP_FIELDS = {
  ...TEST_SHOP_FIELDS,
  name: SAMPLE_TEXT,
  address: SAMPLE_TEXT,
  vatNumber: 'FR32123456789',
};
const BUYER = { name: SAMPLE_TEXT, address: SAMPLE_TEXT, legalId: null, vatNumber: null };
const CAMPAIGN_FIELDS = {
  subject: SAMPLE_TEXT,
  body: SAMPLE_TEXT,
  segment: { kind: 'spent', thresholdCents: 100 },
  language: 'fr',
} as const;

export interface SampleReferences {
  itemId: string;
  customerId: string;
  saleId: string;
}

/** Returns a valid record of `type`, with a new id. */
export async function buildSampleRecord(
  client: ShopClient,
  type: SyncRecord['type'],
  { itemId, customerId, saleId }: Partial<SampleReferences> = {},
): Promise<SyncRecord> {
  const id = randomUUID();
  const at = client.getTimestamp();
  const move = { id, at, memberId: client.member.id };
  const builders: Record<SyncRecord['type'], () => unknown> = {
    sale: () =>
      client.numberSale(
        buildSaleDraft({ lines: [buildCartLine(buildItem({ id: itemId, name: SAMPLE_TEXT }))] }),
        { customerId },
      ),
    item: () => buildItem({ id, name: SAMPLE_TEXT, updatedAt: at }),
    customer: () => ({
      id,
      updatedAt: at,
      name: SAMPLE_TEXT,
      email: createUniqueEmail('customer'),
      phone: '06 12 34 56 78',
      marketingConsent: true,
      priceListId: null,
      notes: SAMPLE_TEXT,
      deleted: false,
    }),
    stockMove: () => ({
      ...move,
      itemId,
      delta: 6,
      reason: 'receipt',
      adjustmentReason: null,
      costCents: 600,
    }),
    cashMove: () => ({ ...move, kind: 'in', amountCents: 500, reason: SAMPLE_TEXT }),
    pointsAdjustment: () => ({ ...move, customerId, delta: 10, reason: SAMPLE_TEXT }),
    receiptEmail: () => ({ id, saleId, email: 'customer@example.com', language: 'fr', isDuplicate: false }),
    photo: () => ({ id, base64: '/9j/AAAA' }),
  };
  return { type, data: await builders[type]() } as SyncRecord;
}

export interface SampleShop {
  owner: ShopClient;
  cashier: ShopClient;
  references: SampleReferences;
  /** One stored record of each type. */
  records: SyncRecord[];
  /** A well-formed input for every route, with the shop's real ids. */
  inputs: { [Name in RouteName]: RouteInput<Name> };
}

/** Creates a shop that has a row of every kind. */
export async function createSampleShop(backend: TestBackend): Promise<SampleShop> {
  const owner = await ShopClient.createShop(backend, SHOP_FIELDS);
  const cashier = await owner.addMember('cashier');
  const records: SyncRecord[] = [];
  async function storeRecord(type: SyncRecord['type'], references?: Partial<SampleReferences>) {
    const record = await buildSampleRecord(owner, type, references);
    await owner.pushAll([record]);
    records.push(record);
    return record.data.id;
  }

  const itemId = await storeRecord('item');
  const customerId = await storeRecord('customer');
  const saleId = await storeRecord('sale', { itemId, customerId });
  const photoId = await storeRecord('photo');
  const references = { itemId, customerId, saleId };
  for (const type of ['stockMove', 'cashMove', 'pointsAdjustment', 'receiptEmail'] as const)
    await storeRecord(type, references);

  const priceList = { id: randomUUID(), name: SAMPLE_TEXT, defaultPercent: -10 };
  const campaign = { ...CAMPAIGN_FIELDS, id: randomUUID() };
  const invoice = { saleId, buyer: BUYER, language: 'fr' } as const;
  const importRequest = { kind: 'items', base64: btoa('Name;Price\nFleurie;14,50\n') } as const;
  await owner.request('savePriceList', priceList);
  await owner.request('saveCampaign', campaign);
  await owner.request('issueInvoice', invoice);
  await new SoftwareAuthenticator().registerPasskey(owner);
  const { digest } = await owner.request('runImport', importRequest);
  const { passkeys } = await owner.request('listPasskeys', {});
  const { businessDay } = await owner.closeDay();
  const { deviceId } = owner;
  const range = { from: businessDay, to: businessDay };
  const challengeAnswer = { challengeId: randomUUID(), credential: { id: 'AAAA' } };

  const inputs: SampleShop['inputs'] = {
    getHealth: {},
    requestCode: { email: createUniqueEmail(), language: 'fr' },
    verifyCode: { email: createUniqueEmail(), code: '000000' },
    refreshSession: { refreshToken: 'unknown' },
    signOut: { refreshToken: 'unknown' },
    listMyShops: {},
    createShop: { ...TEST_SHOP_FIELDS, requestId: undefined },
    updateShop: SHOP_FIELDS,
    pushRecords: {
      records: [],
      deviceStatus: { parkedOrderCount: 0, pendingRecordCount: 0, lastSaleNumber: 1 },
    },
    pullChanges: { since: 0, profile: 'always' },
    reserveNumbers: { requestId: randomUUID(), deviceName: 'Counter', shouldReactivate: false },
    listRegisters: {},
    renameRegister: { deviceId, name: 'Terrace' },
    retireRegister: { deviceId },
    getDayReport: {},
    closeDay: {
      ...(await owner.reviewDay()),
      expectedCashCents: undefined,
      countedCashCents: 0,
      acknowledgedDeviceIds: [deviceId],
      acknowledgedRejectionDigests: [digest],
    },
    listZReports: { before: 2 },
    getZReport: { number: 1 },
    verifyZReport: { number: 1 },
    getPeriodClosing: { period: businessDay.slice(0, 7) },
    verifyLedger: {},
    listSales: { businessDay, customerId, number: 1, before: 2 },
    getSale: { id: saleId },
    listBestSellers: {},
    listMembers: {},
    inviteMember: { email: createUniqueEmail(), role: 'cashier', language: 'fr' },
    updateMember: { id: cashier.member.id, name: 'Renamed', role: 'cashier' },
    removeMember: { id: cashier.member.id },
    deleteItem: { id: (await owner.addItem({ name: SAMPLE_TEXT })).id },
    renameCategory: { name: 'Red', newName: 'Rouge' },
    getPhoto: { id: photoId },
    searchProducts: { q: 'morgon', barcode: '5400000002649' },
    listStockMoves: { id: itemId, before: 1000 },
    previewImport: { ...importRequest, sheetName: undefined, mapping: undefined },
    runImport: { ...importRequest, sheetName: undefined, mapping: undefined },
    getImportProgress: { digest },
    exportList: { kind: 'customers', language: 'fr' },
    listFavoriteItems: { id: customerId },
    listPointsHistory: { id: customerId, before: 1000 },
    savePriceList: { ...priceList, defaultPercent: -20 },
    setPriceOverride: { id: priceList.id, itemId, priceCents: 900 },
    deletePriceList: { id: priceList.id },
    updateLoyaltyRule: { ...DEFAULT_LOYALTY_RULE, pointsPerEuro: 1, excludedCategories: ['Deli'] },
    issueInvoice: invoice,
    listInvoices: { q: '', saleId, before: 2 },
    getInvoice: { number: 1 },
    downloadInvoice: { number: 1 },
    emailInvoice: { number: 1, email: 'buyer@example.com' },
    listCampaigns: {},
    getCampaign: { id: campaign.id },
    saveCampaign: { ...campaign, subject: 'Renamed' },
    deleteCampaign: { id: campaign.id },
    countRecipients: { segment: { kind: 'category', category: 'Red' } },
    sendTestMessage: CAMPAIGN_FIELDS,
    sendCampaign: { id: campaign.id },
    getUnsubscribePage: { token: randomUUID() },
    unsubscribe: { token: randomUUID() },
    getStatistics: range,
    listDayFigures: range,
    exportAccounts: { ...range, type: 'journal', language: 'fr' },
    startPasskeyRegistration: {},
    finishPasskeyRegistration: { ...challengeAnswer, name: 'Phone' },
    startPasskeySignIn: {},
    finishPasskeySignIn: challengeAnswer,
    listPasskeys: {},
    removePasskey: { id: passkeys[0].id },
    signOutOtherDevices: {},
    getAppleAssociation: {},
    getAndroidAssociation: {},
  };
  return { owner, cashier, references, records, inputs };
}
