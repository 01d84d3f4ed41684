import { groupBy, resolveCategoryName, ROUTES } from '@muselet/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useCategories, useItemListings } from '../../hooks/useCatalogue';
import { useRouteMutation } from '../../hooks/useShopQuery';
import { Button, CardList, EmptyState, Icon, ListRow, PromptSheet, Screen } from '../ui';

export function CategoriesScreen(): ReactNode {
  const { t } = useLocale();
  const sendMutation = useRouteMutation();
  const categories = useCategories();
  const itemsByCategory = groupBy(useItemListings(), (item) => item.category);
  const [renamedCategory, setRenamedCategory] = useState<string | null>(null);

  function renameCategory(name: string, typedName: string): Promise<void> {
    return sendMutation('renameCategory', {
      name,
      newName: resolveCategoryName(
        typedName,
        categories.filter((other) => other !== name),
      ),
    });
  }

  return (
    <Screen section="catalogue" title={t('items.categories')}>
      {categories.length === 0 ? (
        <EmptyState
          icon="albums-outline"
          title={t('items.noCategoriesTitle')}
          message={t('items.noCategoriesMessage')}
        >
          <Button label={t('items.create')} icon="add" onPress={() => router.navigate('/items/new')} />
        </EmptyState>
      ) : (
        <CardList
          rows={categories.map((name) => ({ name }))}
          getKey={({ name }) => name}
          renderRow={({ name }) => (
            <ListRow
              title={name}
              subtitle={t('common.itemCount', { count: itemsByCategory.get(name)?.length ?? 0 })}
              trailing={<Icon name="create-outline" />}
              onPress={() => setRenamedCategory(name)}
            />
          )}
        />
      )}
      {renamedCategory !== null && (
        <PromptSheet
          title={t('common.rename')}
          field={{ label: t('items.category'), hint: t('items.mergeHint') }}
          initialText={renamedCategory}
          schema={ROUTES.renameCategory.input.shape.newName}
          submitLabel={t('common.save')}
          onSubmit={(newName) => renameCategory(renamedCategory, newName)}
          onClose={() => setRenamedCategory(null)}
        />
      )}
    </Screen>
  );
}
