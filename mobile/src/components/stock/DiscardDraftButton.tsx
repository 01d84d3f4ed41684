import { type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useLocale } from '../../context/LocaleContext';
import type { StockDraft } from '../../stores/stockDraft';
import { IconButton, requestConfirmation } from '../ui';

export function DiscardDraftButton({ draft }: { draft: StockDraft }): ReactNode {
  const { t } = useLocale();
  const count = useStore(draft.store, ({ entriesByItemId }) => entriesByItemId.size);

  async function discardDraft(): Promise<void> {
    const request = {
      title: t('stock.discardTitle'),
      message: t('stock.discardMessage'),
      confirmLabel: t('stock.discard'),
      isDestructive: true,
    };
    if (await requestConfirmation(request)) await draft.discard();
  }

  return (
    count > 0 && (
      <IconButton icon="trash-outline" variant="header" label={t('stock.discard')} onPress={discardDraft} />
    )
  );
}
