import {
  campaignFieldsSchema,
  cashAmountSchema,
  segmentSchema,
  type CampaignFields,
  type Segment,
} from '@muselet/domain';
import { keepPreviousData } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { SPACING } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useCategories } from '../../hooks/useCatalogue';
import { useRouteQuery } from '../../hooks/useShopQuery';
import { describeError } from '../../utils/descriptions';
import type { Formatters } from '../../utils/formatters';
import { createAmountField } from '../../utils/formFields';
import { Button, Card, Column, FormChoice, FormTextField, Notice, Row } from '../ui';
import { applyBodyFormat, type BodyFormat, type TextSelection } from './bodyFormatting';

const BODY_FORMATS: BodyFormat[] = ['bold', 'italic', 'list', 'link'];
const [allSegment, spentSegment, categorySegment] = segmentSchema.options;

const segmentFormSchema = z.discriminatedUnion('kind', [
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

export function BodyField({ control }: { control: CampaignControl }): ReactNode {
  const { t } = useLocale();
  const { field } = useController({ control, name: 'body' });
  const [selection, setSelection] = useState<TextSelection>({ start: Infinity, end: Infinity });
  return (
    <Column gap="sm">
      <FormTextField
        control={control}
        name="body"
        label={t('campaigns.message')}
        multiline
        style={styles.body}
        onSelectionChange={({ nativeEvent }) => setSelection(nativeEvent.selection)}
      />
      <Row gap="xs">
        {BODY_FORMATS.map((format) => (
          <Button
            key={format}
            label={t(`campaigns.formats.${format}`)}
            variant="tinted"
            tone="neutral"
            isCompact
            style={styles.format}
            onPress={() =>
              field.onChange(applyBodyFormat(field.value, selection, format, t('campaigns.sampleText')))
            }
          />
        ))}
      </Row>
    </Column>
  );
}

function RecipientCount({ segment }: { segment: Segment }): ReactNode {
  const { t } = useLocale();
  const { data, error } = useRouteQuery(
    'countRecipients',
    { segment },
    { placeholderData: keepPreviousData },
  );
  if (error !== null) return <Notice tone="warning" message={describeError(error, t)} />;
  return (
    <Notice
      icon="people"
      title={data ? t('campaigns.recipientCount', { count: data.recipientCount }) : t('common.loading')}
      message={t('campaigns.recipientsHint')}
    />
  );
}

export function SegmentCard({ control }: { control: CampaignControl }): ReactNode {
  const { t } = useLocale();
  const categories = useCategories();
  const values = useWatch({ control, name: 'segment' });
  const segment = segmentFormSchema.safeParse(values).data;
  return (
    <Card gap="md">
      <FormChoice
        control={control}
        name="segment.kind"
        label={t('campaigns.sendTo')}
        options={(['all', 'spent', 'category'] as const).map((value) => ({
          value,
          label: t(`campaigns.segments.${value}`),
        }))}
      />
      {values.kind === 'spent' && (
        <FormTextField
          control={control}
          name="segment.thresholdCents"
          kind="decimal"
          unit="€"
          label={t('campaigns.threshold')}
        />
      )}
      {values.kind === 'category' && (
        <FormChoice
          control={control}
          name="segment.category"
          label={t('items.category')}
          options={categories.map((value) => ({ value, label: value }))}
        />
      )}
      {segment && <RecipientCount segment={segment} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { minHeight: 170 },
  format: { flexGrow: 1, paddingHorizontal: SPACING.xs },
});
