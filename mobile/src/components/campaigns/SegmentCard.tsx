import { type Segment } from '@muselet/domain';
import { keepPreviousData } from '@tanstack/react-query';
import { type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useLocale } from '../../context/LocaleContext';
import { useCategories } from '../../hooks/useCatalogue';
import { useRouteQuery } from '../../hooks/useShopQuery';
import { describeError } from '../../utils/descriptions';
import { Card, FormChoice, FormTextField, Notice } from '../ui';
import { segmentFormSchema, type CampaignControl } from './campaignFormSchema';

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
