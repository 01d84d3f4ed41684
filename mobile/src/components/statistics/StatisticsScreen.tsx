import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useToday } from '../../hooks/useNow';
import { useRouteQuery } from '../../hooks/useShopQuery';
import { PaymentBreakdown } from '../dayReport/PaymentBreakdown';
import {
  Button,
  Card,
  Centered,
  EmptyState,
  IconButton,
  QueryContent,
  Screen,
  ScrollBody,
  TwoColumns,
} from '../ui';
import { Headlines } from './Headlines';
import { buildPresetChoice, RangePicker } from './RangePicker';
import { CategoryMarginsCard, TopItemsCard } from './Rankings';
import { RevenueChart } from './RevenueChart';

export function StatisticsScreen(): ReactNode {
  const { t } = useLocale();
  const today = useToday();
  const [choice, setChoice] = useState(() => buildPresetChoice('month', today));
  // A year's figures are costly, so they are not fetched again for each sale of another register.
  const query = useRouteQuery('getStatistics', choice.range, { meta: { isIndependentOfSync: true } });
  return (
    <Screen
      section="reports"
      title={t('statistics.title')}
      actions={
        <IconButton
          icon="share-outline"
          variant="header"
          label={t('statistics.exportTitle')}
          onPress={() => router.navigate({ pathname: '/export', params: choice.range })}
        />
      }
    >
      <Centered width="wide">
        <RangePicker choice={choice} onChange={setChoice} />
      </Centered>
      <QueryContent query={query} skeleton="columns">
        {({ days, topItems, categories, paymentsByMethod }) =>
          days.length === 0 ? (
            <EmptyState
              icon="bar-chart-outline"
              title={t('statistics.emptyTitle')}
              message={t('statistics.emptyMessage')}
            >
              <Button
                label={t('common.openRegister')}

                onPress={() => router.dismissTo('/')}
              />
            </EmptyState>
          ) : (
            <ScrollBody width="wide">
              <Headlines choice={choice} days={days} />
              {choice.range.from !== choice.range.to && <RevenueChart range={choice.range} days={days} />}
              <TwoColumns
                first={<TopItemsCard topItems={topItems} />}
                second={
                  <>
                    <CategoryMarginsCard categories={categories} />
                    <Card title={t('statistics.byMethod')} gap="md">
                      <PaymentBreakdown paymentsByMethod={paymentsByMethod} />
                    </Card>
                  </>
                }
              />
            </ScrollBody>
          )
        }
      </QueryContent>
    </Screen>
  );
}
