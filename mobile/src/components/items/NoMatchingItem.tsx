import { isBarcode } from '@muselet/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useIsOwner } from '../../context/ShopContext';
import { Button, NoResults } from '../ui';

/** Lets an owner create the item that `query` did not find, with its name or barcode filled in. */
export function NoMatchingItem({ query, addTo }: { query: string; addTo?: 'cart' }): ReactNode {
  const { t } = useLocale();
  const isOwner = useIsOwner();
  const params = { [isBarcode(query) ? 'barcode' : 'name']: query, addTo };
  return (
    <NoResults>
      {isOwner && query !== '' && (
        <Button
          label={t('items.create')}
          icon="add"
          onPress={() => router.navigate({ pathname: '/items/new', params })}
        />
      )}
    </NoResults>
  );
}
