import { z } from 'zod';
import { cashAmountSchema } from '../cash/cashDrawer';
import {
  countSchema,
  createRequiredTextSchema,
  idSchema,
  timestampSchema,
  withError,
} from '../common/fields';
import { languageSchema } from '../common/language';
import { MAX_LABEL_LENGTH, MAX_NAME_LENGTH } from '../limits';

const MAX_BODY_LENGTH = 10_000;
/** The address that the editor gives a new link, for the owner to complete. */
export const EMPTY_LINK_URL = 'https://';

/** French law requires this notice on any advertising for alcohol (Code de la santé publique, art. L3323-4). */
export const HEALTH_NOTICE = "L'abus d'alcool est dangereux pour la santé, à consommer avec modération";

export const segmentSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('all') }),
  z.object({ kind: z.literal('spent'), thresholdCents: cashAmountSchema }),
  z.object({ kind: z.literal('category'), category: createRequiredTextSchema(MAX_LABEL_LENGTH) }),
]);
export type Segment = z.infer<typeof segmentSchema>;

export const campaignFieldsSchema = z.object({
  subject: createRequiredTextSchema(MAX_NAME_LENGTH),
  body: createRequiredTextSchema(MAX_BODY_LENGTH).refine(
    (body) => !body.includes(`](${EMPTY_LINK_URL})`),
    withError('unfinished_link'),
  ),
  segment: segmentSchema,
  /** The language of the unsubscribe line and page. */
  language: languageSchema,
});
export type CampaignFields = z.infer<typeof campaignFieldsSchema>;

export const campaignSchema = campaignFieldsSchema.extend({
  id: idSchema,
  shopId: idSchema,
  status: z.enum(['draft', 'sending', 'sent', 'failed']),
  /** How many customers were selected at Send. */
  recipients: countSchema,
  sentCount: countSchema,
  /** The recipients who withdrew consent meanwhile, or whose address the mail server refused. */
  skippedCount: countSchema,
  failure: z.enum(['server_unreachable', 'message_refused']).nullable(),
  updatedAt: timestampSchema,
  sentAt: timestampSchema.nullable(),
});
export type Campaign = z.infer<typeof campaignSchema>;
