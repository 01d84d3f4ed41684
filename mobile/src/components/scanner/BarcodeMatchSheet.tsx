import type { ReactNode } from 'react';
import { COLORS } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useIsOwner, useShopRuntime } from '../../context/ShopContext';
import { findItemsByBarcode, type CatalogueItem } from '../../stores/catalogue';
import { ItemRow } from '../items/ItemRow';
import { AppText, Button, ListCard, Sheet } from '../ui';

interface BarcodeMatchSheetProps {
  barcode: string;
  onSelect: (item: CatalogueItem) => void;
  onCreateItem: () => void;
  onClose: () => void;
}

/** Handles a barcode that matches no item, or several. */
export function BarcodeMatchSheet({
  barcode,
  onSelect,
  onCreateItem,
  onClose,
}: BarcodeMatchSheetProps): ReactNode {
  const { t } = useLocale();
  const isOwner = useIsOwner();
  const items = findItemsByBarcode(useShopRuntime().catalogue, barcode);

  function selectItem(item: CatalogueItem): void {
    onClose();
    onSelect(item);
  }

  if (items.length > 0) {
    return (
      <Sheet title={t('scanner.whichTitle')} subtitle={t('scanner.whichMessage')} onClose={onClose}>
        <ListCard>
          {items.map((item) => (
            <ItemRow key={item.id} item={item} onPress={() => selectItem(item)} />
          ))}
        </ListCard>
      </Sheet>
    );
  }
  return (
    <Sheet title={t('scanner.unknownTitle')} subtitle={barcode} onClose={onClose}>
      <AppText color={COLORS.textMuted}>
        {isOwner ? t('scanner.unknownOwner') : t('scanner.unknownCashier')}
      </AppText>
      {isOwner ? (
        <Button label={t('items.create')} icon="add" onPress={onCreateItem} />
      ) : (
        <Button label={t('common.done')} onPress={onClose} />
      )}
    </Sheet>
  );
}
