import { sumBy } from '@muselet/domain';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { COLORS } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useAllItems } from '../../hooks/useCatalogue';
import { getDraftQty, type StockDraft } from '../../stores/stockDraft';
import { describeItem } from '../../utils/descriptions';
import { goBack } from '../../utils/navigation';
import { ItemRow } from '../items/ItemRow';
import { Button, Caption, CardList, FigureCard, Footer, Notice, Row, ScreenOverlay, showToast } from '../ui';

interface CountReviewProps {
  draft: StockDraft;
  uncountedCount: number;
  onClose: () => void;
}

/** The differences of a count and their value at cost, before it is confirmed. */
export function CountReview({ draft, uncountedCount, onClose }: CountReviewProps): ReactNode {
  const { t, format } = useLocale();
  const { entriesByItemId } = useStore(draft.store);
  const differences = useAllItems().flatMap((item) => {
    const entry = entriesByItemId.get(item.id);
    return entry === undefined || entry.move.delta === 0
      ? []
      : { item, entry, valueCents: entry.move.delta * item.costCents };
  });
  const totalCents = sumBy(differences, ({ valueCents }) => valueCents);

  async function confirmCount(): Promise<void> {
    await draft.confirm();
    showToast({ message: t('stock.countSaved') });
    onClose();
    goBack();
  }

  return (
    <ScreenOverlay section="catalogue" title={t('stock.reviewTitle')} onClose={onClose}>
      <CardList
        header={
          <>
            <Row isWrapping>
              <FigureCard label={t('stock.countedItems')} value={format.integer(entriesByItemId.size)} />
              <FigureCard label={t('stock.differences')} value={format.integer(differences.length)} />
              <FigureCard
                label={t('stock.differenceValue')}
                value={format.signedMoney(totalCents)}
                color={totalCents < 0 ? COLORS.danger : undefined}
              />
            </Row>
            {differences.length === 0 && <Notice tone="success" title={t('stock.noDifferences')} />}
            {uncountedCount > 0 && (
              <Notice tone="neutral" message={t('stock.uncountedNotice', { count: uncountedCount })} />
            )}
          </>
        }
        rows={differences}
        getKey={({ item }) => item.id}
        renderRow={({ item, entry, valueCents }) => (
          <ItemRow
            item={item}
            subtitle={describeItem(
              item,
              format,
              t('stock.expectedAndCounted', {
                expected: format.integer(entry.expectedQty),
                counted: format.integer(getDraftQty(entry)),
              }),
            )}
            value={format.signedInteger(entry.move.delta)}
            valueColor={entry.move.delta < 0 ? COLORS.danger : COLORS.success}
            trailing={<Caption>{format.signedMoney(valueCents)}</Caption>}
          />
        )}
      />
      <Footer>
        <Button label={t('stock.confirmCount')} icon="checkmark-circle" onPress={confirmCount} />
      </Footer>
    </ScreenOverlay>
  );
}
