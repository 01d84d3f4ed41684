import {
  dateRangeSchema,
  EXPORT_LABELS,
  EXPORT_TYPES,
  sumDayFigures,
  type ExportType,
} from '@muselet/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useDownload } from '../../hooks/useDownload';
import { useToday } from '../../hooks/useNow';
import { useRouteQuery } from '../../hooks/useShopQuery';
import {
  AmountRow,
  Button,
  Caption,
  Card,
  Centered,
  Footer,
  InlineQueryStatus,
  ListCard,
  ListRow,
  Row,
  Screen,
  ScrollBody,
  TwoColumns,
  type IconName,
} from '../ui';
import { buildPresetChoice, RangePicker, type RangeChoice } from './RangePicker';

const EXPORT_ICONS: Record<ExportType, IconName> = {
  journal: 'list-outline',
  vat: 'calculator-outline',
  payments: 'card-outline',
};

export function ExportScreen(): ReactNode {
  const { t, format, language } = useLocale();
  const today = useToday();
  const linkedRange = dateRangeSchema.safeParse(useLocalSearchParams()).data;
  const [choice, setChoice] = useState<RangeChoice>(() =>
    linkedRange ? { unit: null, range: linkedRange } : buildPresetChoice('month', today),
  );
  const [type, setType] = useState<ExportType>('journal');
  const { shareFile, receivedBytes, cancelDownload } = useDownload();
  const { range } = choice;
  const query = useRouteQuery('listDayFigures', range);
  const figures = query.data?.days.length ? sumDayFigures(query.data.days) : undefined;
  const exportFile = (): Promise<void> =>
    shareFile(
      'exportAccounts',
      { type, language, ...range },
      { nameParts: [EXPORT_LABELS[language][type], range.from, range.to], fileType: 'xlsx' },
    );

  return (
    <Screen section="reports" title={t('statistics.exportTitle')}>
      <Centered width="wide">
        <RangePicker choice={choice} onChange={setChoice} />
      </Centered>
      <ScrollBody width="wide">
        <TwoColumns
          first={
            <ListCard>
              {EXPORT_TYPES.map((value) => (
                <ListRow
                  key={value}
                  icon={EXPORT_ICONS[value]}
                  title={EXPORT_LABELS[language][value]}
                  subtitle={t(`statistics.exportHints.${value}`)}
                  isSelected={value === type}
                  onPress={() => setType(value)}
                />
              ))}
            </ListCard>
          }
          second={
            <>
              <InlineQueryStatus
                query={query}
                emptyMessage={figures === undefined && t('statistics.nothingToExport')}
              />
              {figures && (
                <Card>
                  <AmountRow label={t('statistics.sales')} value={format.integer(figures.salesCount)} />
                  <AmountRow label={t('common.net')} value={format.money(figures.netCents)} />
                  <AmountRow
                    label={t('common.vat')}
                    value={format.money(figures.grossCents - figures.netCents)}
                  />
                  <AmountRow
                    label={t('dayReport.takings')}
                    value={format.money(figures.grossCents)}
                    isStrong
                  />
                </Card>
              )}
            </>
          }
        />
      </ScrollBody>
      <Footer width="wide">
        {receivedBytes !== null && (
          <Row role="status">
            <Caption isFlexible>
              {t('statistics.downloaded', { size: format.integer(Math.round(receivedBytes / 1000)) })}
            </Caption>
            <Button label={t('common.cancel')} variant="plain" isCompact onPress={cancelDownload} />
          </Row>
        )}
        <Button
          label={t('statistics.exportFile')}
          icon="share-outline"
          isDisabled={figures === undefined}
          onPress={exportFile}
        />
      </Footer>
    </Screen>
  );
}
