import {
  getPeriod,
  groupBy,
  joinParts,
  type PeriodClosing,
  type RouteOutput,
  type ZReportSummary,
} from '@muselet/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { SECTION_ACCENTS } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useIsOwner } from '../../context/ShopContext';
import { usePagedQuery } from '../../hooks/useShopQuery';
import { Button, CardList, EmptyState, insertGroupTitles, ListRow, QueryContent, Screen } from '../ui';
import { describePeriod } from './reportTickets';

type ClosingEntry = ZReportSummary | PeriodClosing;

/** A yearly closing is listed with its December. */
function getEntryMonth(entry: ClosingEntry): string {
  if ('businessDay' in entry) return getPeriod(entry.businessDay, 'month');
  return entry.kind === 'year' ? `${entry.period}-12` : entry.period;
}

/** Latest month first. Within a month, the yearly and monthly closings come before the Zs. */
function sortEntries(pages: RouteOutput<'listZReports'>[]): ClosingEntry[] {
  const closings = pages
    .flatMap((page) => page.periodClosings)
    .sort((left, right) => left.period.length - right.period.length);
  const entries = [...closings, ...pages.flatMap((page) => page.zReports)];
  return [...groupBy(entries, getEntryMonth)]
    .sort(([left], [right]) => right.localeCompare(left))
    .flatMap(([, monthEntries]) => monthEntries);
}

function ClosingRow({ entry }: { entry: ClosingEntry }): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  if ('businessDay' in entry) {
    return (
      <ListRow
        title={t('zReports.number', { number: entry.number })}
        subtitle={joinParts([
          format.dateTitle(entry.businessDay, 'weekday'),
          t('common.saleCount', { count: entry.salesCount }),
        ])}
        value={format.money(entry.grossCents)}

        onPress={() => router.navigate(`/z-reports/${entry.number}`)}
      />
    );
  }
  return (
    <ListRow
      title={t(`zReports.closingKinds.${entry.kind}`)}
      subtitle={describePeriod(entry, locale)}
      value={format.money(entry.totals.grossCents)}
      valueColor={SECTION_ACCENTS.reports.main}

      onPress={() => router.navigate(`/period-closings/${entry.period}`)}
    />
  );
}

export function ZReportListScreen(): ReactNode {
  const { t, format } = useLocale();
  const isOwner = useIsOwner();
  const query = usePagedQuery(['zReports'], ({ api }, before) => api.request('listZReports', { before }));
  return (
    <Screen
      section="reports"
      title={t('zReports.listTitle')}
      actions={
        isOwner && (
          <Button
            label={t('zReports.verify')}
            icon="shield-checkmark-outline"
            variant="header"
            isCompact
            onPress={() => router.navigate('/verify')}
          />
        )
      }
    >
      <QueryContent query={query}>
        {({ pages }) =>
          pages[0]?.zReports.length === 0 ? (
            <EmptyState
              icon="lock-closed-outline"
              title={t('zReports.emptyTitle')}
              message={t('zReports.emptyMessage')}
            >
              {isOwner && (
                <Button label={t('closeDay.title')} onPress={() => router.navigate('/close-day')} />
              )}
            </EmptyState>
          ) : (
            <CardList
              rows={insertGroupTitles(sortEntries(pages), (entry) =>
                format.dateTitle(getEntryMonth(entry), 'month'),
              )}
              getKey={(entry) => ('id' in entry ? entry.id : entry.period)}
              renderRow={(entry) => <ClosingRow entry={entry} />}
              pager={query}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
