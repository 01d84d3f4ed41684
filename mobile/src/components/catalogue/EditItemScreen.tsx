import {
  joinParts,
  pickChangedFields,
  resolveCategoryName,
  type Item,
  type ItemFields,
} from '@muselet/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useShopRuntime } from '../../context/ShopContext';
import { useCategories, useItem } from '../../hooks/useCatalogue';
import { useGuardedForm } from '../../hooks/useGuardedForm';
import { useRouteMutation } from '../../hooks/useShopQuery';
import { editItem } from '../../stores/itemEditing';
import { goBack } from '../../utils/navigation';
import {
  Button,
  Footer,
  ListCard,
  ListRow,
  NotFoundState,
  Notice,
  requestConfirmation,
  Screen,
  ScrollBody,
  showToast,
} from '../ui';
import { ItemFormFields } from './ItemFormFields';
import { itemFormSchema, toItemFormValues } from './itemFormSchema';

function EditItemForm({ item }: { item: Item }): ReactNode {
  const { t, format } = useLocale();
  const runtime = useShopRuntime();
  const categories = useCategories();
  const sendMutation = useRouteMutation();
  // Changes are measured against the item as it was opened, not as another device has edited it since.
  const [openedItem] = useState(item);
  const form = useGuardedForm(itemFormSchema, toItemFormValues(openedItem, format));

  async function saveItem(fields: ItemFields, message: string): Promise<void> {
    const category = resolveCategoryName(fields.category, categories);
    await editItem(runtime, item.id, pickChangedFields<ItemFields>({ ...fields, category }, openedItem));
    const undoArchive = {
      label: t('common.undo'),
      onPress: () => editItem(runtime, item.id, { archived: false }),
    };
    showToast({ message, action: fields.archived && !openedItem.archived ? undoArchive : undefined });
    form.liftGuard();
    goBack();
  }

  async function deleteItem(): Promise<void> {
    const request = {
      title: t('items.deleteTitle', { name: item.name }),
      message: t('items.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    };
    if (!(await requestConfirmation(request))) return;
    await sendMutation('deleteItem', { id: item.id });
    form.liftGuard();
    goBack();
  }

  const toggleArchived = form.handleSubmit(({ fields }) =>
    saveItem(
      { ...fields, archived: !openedItem.archived },
      t(openedItem.archived ? 'items.restored' : 'items.archivedNamed', { name: item.name }),
    ),
  );

  return (
    <>
      <ScrollBody>
        {item.archived && <Notice tone="warning" icon="archive" message={t('items.archivedNotice')} />}
        <ListCard>
          {!item.hasOpenPrice && (
            <ListRow
              icon="cube-outline"
              title={t('stock.onHand')}
              value={format.integer(item.stockQty)}
              hasChevron
              onPress={() => router.navigate(`/stock-items/${item.id}`)}
            />
          )}
        </ListCard>
        <ItemFormFields form={form} isNew={false} />
        <ListCard>
          <ListRow
            icon="copy-outline"
            title={t('items.newVintage')}
            subtitle={t('items.newVintageHint')}
            onPress={() => router.replace(`/items/new?copyOf=${item.id}`)}
          />
          <ListRow
            icon="archive-outline"
            tone="warning"
            title={openedItem.archived ? t('items.restore') : t('items.archive')}
            subtitle={openedItem.archived ? undefined : t('items.archiveHint')}
            onPress={toggleArchived}
          />
          <ListRow
            icon="trash-outline"
            tone={item.hasSales ? 'neutral' : 'danger'}
            title={t('common.delete')}
            subtitle={item.hasSales ? t('errors.item_has_sales') : undefined}
            onPress={item.hasSales ? undefined : deleteItem}
          />
        </ListCard>
      </ScrollBody>
      <Footer>
        <Button
          label={t('items.save')}
          onPress={form.handleSubmit(({ fields }) => saveItem(fields, t('common.saved')))}
        />
      </Footer>
    </>
  );
}

export function EditItemScreen(): ReactNode {
  const { t } = useLocale();
  const item = useItem(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen
      section="catalogue"
      title={t('items.edit')}
      subtitle={item && joinParts([item.vintage, item.name])}
    >
      {item ? <EditItemForm item={item} /> : <NotFoundState />}
    </Screen>
  );
}
