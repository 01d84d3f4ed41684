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
      { titleKey: 'invoices.title', icon: 'document-text-outline', href: '/invoices' },
      { titleKey: 'cash.title', icon: 'wallet-outline', href: '/cash-drawer' },
      { titleKey: 'zReports.listTitle', icon: 'time-outline', href: '/z-reports' },
      { titleKey: 'statistics.title', icon: 'bar-chart-outline', href: '/statistics', isOwnerOnly: true },
      { titleKey: 'statistics.exportTitle', icon: 'share-outline', href: '/export', isOwnerOnly: true },
      {
        titleKey: 'zReports.verifyTitle',
        icon: 'shield-checkmark-outline',
        href: '/verify',
        isOwnerOnly: true,
      },
    ],
  },
  {
    titleKey: 'menu.groups.catalogue',
    section: 'catalogue',
    links: [
      { titleKey: 'shell.tabs.stock', icon: 'cube-outline', href: '/stock-levels', isOwnerOnly: true },
      { titleKey: 'stock.deliveryTitle', icon: 'download-outline', href: '/delivery' },
      { titleKey: 'stock.countTitle', icon: 'clipboard-outline', href: '/stock-count', isOwnerOnly: true },
      { titleKey: 'priceLists.title', icon: 'pricetags-outline', href: '/price-lists', isOwnerOnly: true },
      { titleKey: 'items.categories', icon: 'albums-outline', href: '/categories', isOwnerOnly: true },
      {
        titleKey: 'imports.menuTitles.items',
        icon: 'swap-vertical-outline',
        href: '/import/items',
        isOwnerOnly: true,
      },
    ],
  },
  {
    titleKey: 'shell.tabs.customers',
    section: 'customers',
    links: [
      { titleKey: 'loyalty.title', icon: 'star-outline', href: '/loyalty', isOwnerOnly: true },
      { titleKey: 'campaigns.title', icon: 'megaphone-outline', href: '/campaigns', isOwnerOnly: true },
      {
        titleKey: 'imports.menuTitles.customers',
        icon: 'swap-vertical-outline',
        href: '/import/customers',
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
        icon: 'calculator-outline',
        href: '/registers',
        isOwnerOnly: true,
      },
      { titleKey: 'staff.title', icon: 'people-outline', href: '/staff', isOwnerOnly: true },
      { titleKey: 'sync.title', icon: 'sync-outline', href: '/sync' },
    ],
  },
];
