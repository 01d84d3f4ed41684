import {
  computeMarginPercent,
  formatItemName,
  ITEM_METRICS,
  joinParts,
  type ItemMetric,
  type Statistics,
} from '@muselet/domain';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { COLORS } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { AmountRow, Caption, Card, Chip, Column, ProgressBar, Row } from '../ui';

interface RankingRow {
  key: string;
  label: string;
  amount: number;
  value: string;
}

function RankingBars({ rows }: { rows: RankingRow[] }): ReactNode {
  const maxAmount = Math.max(1, ...rows.map((row) => row.amount));
  return rows.map(({ key, label, amount, value }) => (
    <Column key={key} gap="xs">
      <AmountRow label={label} value={value} valueColor={amount < 0 ? COLORS.danger : undefined} />
      <View aria-hidden>
        <ProgressBar label={label} fraction={amount / maxAmount} />
      </View>
    </Column>
  ));
}

export function TopItemsCard({ topItems }: Pick<Statistics, 'topItems'>): ReactNode {
  const { t, format } = useLocale();
  const [metric, setMetric] = useState<ItemMetric>('grossCents');
  const formatValue = metric === 'qty' ? format.integer : format.money;
  return (
    <Card title={t('statistics.topItems')} gap="md">
      <Row>
        {ITEM_METRICS.map((value) => (
          <Chip
            key={value}
            label={t(`statistics.metrics.${value}`)}
            isFlexible
            isSelected={value === metric}
            onPress={() => setMetric(value)}
          />
        ))}
      </Row>
      {topItems[metric].length === 0 && <Caption>{t('sales.emptyTitle')}</Caption>}
      <RankingBars
        rows={topItems[metric].map((item) => ({
          key: item.itemId,
          label: formatItemName(item),
          amount: item[metric],
          value: formatValue(item[metric]),
        }))}
      />
    </Card>
  );
}

export function CategoryMarginsCard({ categories }: Pick<Statistics, 'categories'>): ReactNode {
  const { t, format } = useLocale();
  const rows = categories.map(({ category, marginCents, netCents }) => {
    const percent = computeMarginPercent(marginCents, netCents);
    return {
      key: category,
      label: joinParts([category || t('statistics.noCategory'), percent !== null && format.percent(percent)]),
      amount: marginCents,
      value: format.money(marginCents),
    };
  });
  return (
    <Card title={t('statistics.categoryMargins')} gap="md">
      <RankingBars rows={rows} />
    </Card>
  );
}
