import type { ReactNode } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useIsOffline } from '../../context/ShopContext';
import { Banner } from '../ui';

export function OfflineBanner(): ReactNode {
  const { t } = useLocale();
  return (
    useIsOffline() && (
      <Banner tone="warning" icon="cloud-offline-outline" message={t('shell.offlineBanner')} />
    )
  );
}
