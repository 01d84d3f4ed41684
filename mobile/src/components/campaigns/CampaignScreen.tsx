import type { Campaign, Segment } from '@muselet/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useLocale, type Locale } from '../../context/LocaleContext';
import { useShop } from '../../context/ShopContext';
import { useRouteMutation, useRouteQuery } from '../../hooks/useShopQuery';
import {
  AmountRow,
  AppText,
  Button,
  Caption,
  Card,
  Footer,
  Notice,
  ProgressBar,
  QueryContent,
  Row,
  Screen,
  ScrollBody,
  TwoColumns,
} from '../ui';
import { CampaignEditor } from './CampaignEditor';
import { CampaignPreview } from './CampaignPreview';
import { CampaignStatusBadge } from './CampaignStatusBadge';

const PROGRESS_POLL_INTERVAL_MS = 1000;

function describeSegment(segment: Segment, { t, format }: Locale): string {
  switch (segment.kind) {
    case 'all':
      return t('campaigns.segments.all');
    case 'spent':
      return t('campaigns.spentMoreThan', { amount: format.money(segment.thresholdCents) });
    case 'category':
      return t('campaigns.boughtCategory', { category: segment.category });
  }
}

function CampaignProgress({ campaign }: { campaign: Campaign }): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const sendMutation = useRouteMutation();
  const { timeZone } = useShop();
  const { id, status, sentAt, recipients, sentCount, skippedCount, failure } = campaign;
  const remainingCount = recipients - sentCount - skippedCount;
  return (
    <>
      <ScrollBody width="wide">
        <TwoColumns
          first={
            <Card>
              <Row>
                <AppText variant="button" isFlexible>
                  {t('campaigns.recipientCount', { count: recipients })}
                </AppText>
                <CampaignStatusBadge status={status} />
              </Row>
              <Caption>{describeSegment(campaign.segment, locale)}</Caption>
              <ProgressBar
                label={t(`campaigns.statuses.${status}`)}
                fraction={1 - remainingCount / recipients}
              />
              {sentAt !== null && (
                <AmountRow label={t('common.date')} value={format.dateAtTime(sentAt, timeZone)} />
              )}
              <AmountRow label={t('campaigns.sentCount')} value={format.integer(sentCount)} />
              {skippedCount > 0 && (
                <AmountRow label={t('campaigns.skippedCount')} value={format.integer(skippedCount)} />
              )}
              {remainingCount > 0 && (
                <AmountRow label={t('campaigns.remainingCount')} value={format.integer(remainingCount)} />
              )}
              {status === 'failed' && failure !== null && (
                <Notice tone="danger" message={t(`campaigns.failures.${failure}`)} />
              )}
            </Card>
          }
          second={<CampaignPreview subject={campaign.subject} body={campaign.body} />}
        />
      </ScrollBody>
      {status === 'failed' && (
        <Footer width="wide">
          <Button
            label={t('campaigns.resume')}
            icon="send"
            onPress={() => sendMutation('sendCampaign', { id })}
          />
        </Footer>
      )}
    </>
  );
}

export function CampaignScreen(): ReactNode {
  const { t } = useLocale();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRouteQuery(
    'getCampaign',
    { id },
    {
      gcTime: 0,
      refetchInterval: ({ state }) => state.data?.status === 'sending' && PROGRESS_POLL_INTERVAL_MS,
    },
  );

  return (
    <Screen section="customers" title={t('campaigns.campaign')}>
      <QueryContent query={query} skeleton="columns">
        {(campaign) =>
          campaign.status === 'draft' ? (
            <CampaignEditor id={id} initialFields={campaign} isSaved />
          ) : (
            <CampaignProgress campaign={campaign} />
          )
        }
      </QueryContent>
    </Screen>
  );
}
