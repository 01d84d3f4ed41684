import type { Campaign } from '@muselet/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useShop } from '../../context/ShopContext';
import { useRouteMutation, useRouteQuery } from '../../hooks/useShopQuery';
import {
  AmountRow,
  AppText,
  Button,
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

function CampaignProgress({ campaign }: { campaign: Campaign }): ReactNode {
  const { t, format } = useLocale();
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
              <ProgressBar
                label={t(`campaigns.statuses.${status}`)}
                fraction={1 - remainingCount / recipients}
              />
              <AmountRow
                label={t('campaigns.sendTo')}
                value={t(`campaigns.segments.${campaign.segment.kind}`)}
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
