import { campaignFieldsSchema, cashAmountSchema, segmentSchema, type CampaignFields } from '@muselet/domain';
import { type Control } from 'react-hook-form';
import { z } from 'zod';
import type { Formatters } from '../../utils/formatters';
import { createAmountField } from '../../utils/formFields';

const [allSegment, spentSegment, categorySegment] = segmentSchema.options;

export const segmentFormSchema = z.discriminatedUnion('kind', [
  allSegment,
  spentSegment.extend({ thresholdCents: createAmountField(cashAmountSchema) }),
  categorySegment,
]);

export const campaignFormSchema = campaignFieldsSchema.extend({ segment: segmentFormSchema });

type CampaignFormValues = z.input<typeof campaignFormSchema>;

export type CampaignControl = Control<CampaignFormValues, unknown, CampaignFields>;

/** The form holds the fields of every kind of segment, so switching kind loses nothing. */
export function toCampaignFormValues(
  { subject, body, language, segment }: CampaignFields,
  format: Formatters,
): CampaignFormValues {
  const otherFields = {
    category: '',
    thresholdCents: format.amountInput(segment.kind === 'spent' ? segment.thresholdCents : 10_000),
  };
  return {
    subject,
    body,
    language,
    segment: segment.kind === 'spent' ? { ...otherFields, kind: 'spent' } : { ...otherFields, ...segment },
  };
}
