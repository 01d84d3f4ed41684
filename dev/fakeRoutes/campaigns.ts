import { ApiError, sumBy, type Campaign, type Customer, type Segment } from '@muselet/domain';
import type { FakeHandlers } from './handlerTypes';
import { listCustomerLines } from './sales';
import { listEntities, requireRow, type ShopState } from './state';

const DRAFT_FIELDS = {
  status: 'draft',
  recipients: 0,
  sentCount: 0,
  skippedCount: 0,
  failure: null,
  sentAt: null,
} as const;

function requireCampaign({ campaigns }: ShopState, id: string): Campaign {
  return requireRow(campaigns.get(id), `campaign ${id}`);
}

function assertDraft({ id, status }: Campaign): void {
  if (status !== 'draft') throw new ApiError('campaign_not_draft', `Campaign ${id} is ${status}`);
}

function isInSegment(state: ShopState, customer: Customer, segment: Segment): boolean {
  if (segment.kind === 'all') return true;
  if (segment.kind === 'spent') return customer.totalSpentCents > segment.thresholdCents;
  const lines = listCustomerLines(state, customer.id).filter(
    ({ itemId }) => state.items.get(itemId)?.entity.category === segment.category,
  );
  return sumBy(lines, (line) => line.qty) > 0;
}

function countRecipients(state: ShopState, segment: Segment): number {
  const emails = listEntities(state.customers)
    .filter((customer) => customer.marketingConsent && isInSegment(state, customer, segment))
    .flatMap(({ email }) => email ?? []);
  return new Set(emails).size;
}

/** A campaign becomes `sent` at once, and no message is built. */
export const campaignHandlers = {
  listCampaigns: ({ state }) => ({
    campaigns: [...state.campaigns.values()].sort((left, right) =>
      right.updatedAt.localeCompare(left.updatedAt),
    ),
  }),

  getCampaign: ({ state }, { id }) => requireCampaign(state, id),

  saveCampaign({ state, now }, fields) {
    if (state.campaigns.has(fields.id)) assertDraft(requireCampaign(state, fields.id));
    state.campaigns.set(fields.id, { ...fields, ...DRAFT_FIELDS, shopId: state.shop.id, updatedAt: now });
  },

  deleteCampaign({ state }, { id }) {
    assertDraft(requireCampaign(state, id));
    state.campaigns.delete(id);
  },

  countRecipients: ({ state }, { segment }) => ({ recipientCount: countRecipients(state, segment) }),

  sendCampaign({ state, now }, { id }) {
    const campaign = requireCampaign(state, id);
    if (campaign.status !== 'draft') return campaign;
    const recipients = countRecipients(state, campaign.segment);
    if (recipients === 0) throw new ApiError('no_recipients', `The segment of campaign ${id} is empty`);
    const outcome = {
      status: 'sent',
      recipients,
      sentCount: recipients,
      updatedAt: now,
      sentAt: now,
    } as const;
    state.campaigns.set(id, { ...campaign, ...outcome });
    return requireCampaign(state, id);
  },
} satisfies Partial<FakeHandlers>;
