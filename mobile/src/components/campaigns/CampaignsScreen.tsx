import { joinParts, toLocalTime } from '@muselet/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useShop } from '../../context/ShopContext';
import { useRouteQuery } from '../../hooks/useShopQuery';
import { Button, CardList, EmptyState, Footer, ListRow, QueryContent, Screen } from '../ui';
import { CampaignStatusBadge } from './CampaignStatusBadge';

export function CampaignsScreen(): ReactNode {
  const { t, format } = useLocale();
  const { timeZone } = useShop();
  const createButton = (
    <Button label={t('campaigns.create')} icon="add" onPress={() => router.navigate('/campaigns/new')} />
  );
  return (
    <Screen section="customers" title={t('campaigns.title')}>
      <QueryContent query={useRouteQuery('listCampaigns', {})}>
        {({ campaigns }) => (
          <>
            <CardList
              rows={campaigns}
              getKey={({ id }) => id}
              renderRow={({ id, subject, status, recipients, sentAt, updatedAt }) => (
                <ListRow
                  icon="megaphone-outline"
                  title={subject}
                  subtitle={joinParts([
                    format.date(toLocalTime(sentAt ?? updatedAt, timeZone).date, 'medium'),
                    status !== 'draft' && t('campaigns.recipientCount', { count: recipients }),
                  ])}
                  badge={<CampaignStatusBadge status={status} />}
                  onPress={() => router.navigate(`/campaigns/${id}`)}
                />
              )}
              emptyState={
                <EmptyState
                  icon="megaphone-outline"
                  title={t('campaigns.emptyTitle')}
                  message={t('campaigns.emptyMessage')}
                >
                  {createButton}
                </EmptyState>
              }
            />
            {campaigns.length > 0 && <Footer>{createButton}</Footer>}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
