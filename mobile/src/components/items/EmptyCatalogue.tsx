import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useIsOwner } from '../../context/ShopContext';
import { Button, EmptyState } from '../ui';
import { AfterDownload } from './CatalogueDownload';

export function EmptyCatalogue(): ReactNode {
  const { t } = useLocale();
  const isOwner = useIsOwner();
  return (
    <AfterDownload>
      <EmptyState
        title={t('items.emptyTitle')}
        message={isOwner ? t('items.emptyMessage') : t('items.emptyCashierMessage')}
      >
        {isOwner && (
          <Button label={t('items.create')} icon="add" onPress={() => router.navigate('/items/new')} />
        )}
        {isOwner && (
          <Button
            label={t('imports.open')}
            variant="plain"
            onPress={() => router.navigate('/import/items')}
          />
        )}
      </EmptyState>
    </AfterDownload>
  );
}
