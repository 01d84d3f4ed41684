import { joinParts, type CashMove } from '@muselet/domain';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useLocale } from '../../context/LocaleContext';
import { useShopRuntime } from '../../context/ShopContext';
import { useDayReport } from '../../hooks/useDayReport';
import { StoredReportNotice } from '../dayReport/StoredReportNotice';
import {
  AppText,
  Button,
  Caption,
  Card,
  Footer,
  ListCard,
  ListRow,
  Notice,
  QueryContent,
  Row,
  Screen,
  ScrollBody,
  TwoColumns,
  type IconName,
} from '../ui';
import { CashMoveSheet } from './CashMoveSheet';
import { ExpectedCashRows } from './ExpectedCashRows';

const MOVE_ICONS: Record<CashMove['kind'], IconName> = {
  float: 'wallet-outline',
  in: 'add-circle-outline',
  out: 'remove-circle-outline',
};

function CashMoveRow({ move }: { move: CashMove }): ReactNode {
  const { t, format } = useLocale();
  const { shop, memberNames } = useStore(useShopRuntime().profile);
  return (
    <ListRow
      icon={MOVE_ICONS[move.kind]}
      title={move.reason || t(`cash.kinds.${move.kind}`)}
      subtitle={joinParts([
        move.reason && t(`cash.kinds.${move.kind}`),
        format.time(move.at, shop.timeZone),
        memberNames[move.memberId],
      ])}
      value={
        move.kind === 'float'
          ? format.money(move.amountCents)
          : format.signedMoney(move.kind === 'out' ? -move.amountCents : move.amountCents)
      }
    />
  );
}

export function CashDrawerScreen(): ReactNode {
  const { t, format } = useLocale();
  const query = useDayReport();
  const [moveKind, setMoveKind] = useState<CashMove['kind'] | null>(null);
  return (
    <Screen section="reports" title={t('cash.title')}>
      <QueryContent query={query} skeleton="columns">
        {({ report, isLocal }) => (
          <>
            <ScrollBody width="wide">
              {isLocal && <StoredReportNotice report={report} onRetry={() => query.refetch()} />}
              <TwoColumns
                first={
                  <Card gap="md">
                    <View>
                      <Caption>{t('cash.expectedInDrawer')}</Caption>
                      <AppText variant="amountLarge">{format.money(report.expectedCashCents)}</AppText>
                    </View>
                    <ExpectedCashRows report={report} />
                    <Button
                      label={t('cash.setFloat')}
                      variant="tinted"
                      isCompact
                      onPress={() => setMoveKind('float')}
                    />
                  </Card>
                }
                second={
                  <>
                    {report.cashMoves.length === 0 && (
                      <Notice tone="neutral" title={t('cash.emptyTitle')} message={t('cash.emptyMessage')} />
                    )}
                    <ListCard title={t('cash.moves')}>
                      {[...report.cashMoves].reverse().map((move) => (
                        <CashMoveRow key={move.id} move={move} />
                      ))}
                    </ListCard>
                  </>
                }
              />
            </ScrollBody>
            <Footer width="wide">
              <Row>
                <Button label={t('cash.kinds.in')} icon="add" isFlexible onPress={() => setMoveKind('in')} />
                <Button
                  label={t('cash.kinds.out')}
                  icon="remove"
                  isFlexible
                  onPress={() => setMoveKind('out')}
                />
              </Row>
            </Footer>
          </>
        )}
      </QueryContent>
      {moveKind !== null && <CashMoveSheet kind={moveKind} onClose={() => setMoveKind(null)} />}
    </Screen>
  );
}
