import type { ParseKeys } from 'i18next';
import type { Section } from '../../constants/theme';
import type { IconName } from '../ui';

interface MenuLink {
  titleKey: ParseKeys;
  icon: IconName;
  href: string;
  isOwnerOnly?: boolean;
}

export const MENU_GROUPS: { titleKey: ParseKeys; section: Section; links: MenuLink[] }[] = [
  {
    titleKey: 'menu.groups.reports',
    section: 'reports',
    links: [
      { titleKey: 'sales.historyTitle', icon: 'receipt-outline', href: '/sales' },
      { titleKey: 'cash.title', icon: 'wallet-outline', href: '/cash-drawer' },
      { titleKey: 'zReports.listTitle', icon: 'time-outline', href: '/z-reports' },
      {
        titleKey: 'zReports.verifyTitle',
        icon: 'shield-checkmark-outline',
        href: '/verify',
        isOwnerOnly: true,
      },
    ],
  },
  {
    titleKey: 'menu.groups.shop',
    section: 'register',
    links: [
      {
        titleKey: 'shop.settingsTitle',
        icon: 'storefront-outline',
        href: '/shop-settings',
        isOwnerOnly: true,
      },
      {
        titleKey: 'registers.title',
        icon: 'tablet-landscape-outline',
        href: '/registers',
        isOwnerOnly: true,
      },
      { titleKey: 'sync.title', icon: 'sync-outline', href: '/sync' },
    ],
  },
];
