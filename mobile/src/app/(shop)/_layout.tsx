import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { DoubleTapBlocker } from '../../components/payment/DoubleTapBlocker';
import { OfflineBanner } from '../../components/shell/OfflineBanner';
import { OverlayHost, ScreenBannerContext } from '../../components/ui';
import { RegisterActionsProvider } from '../../context/RegisterActionsContext';
import { useSession } from '../../context/SessionContext';
import { useIsOwner } from '../../context/ShopContext';
import { ShopProvider } from '../../context/ShopProvider';
import { getActiveMembership } from '../../stores/session';

export const unstable_settings = { anchor: '(tabs)' };

const OWNER_ROUTES = [
  'items/new',
  'items/[id]',
  'shop-settings',
  'close-day',
  'registers',
  'verify',
  'stock-levels',
  'stock-count',
  'categories',
  'import/[kind]',
  'price-lists/index',
  'price-lists/[id]',
  'loyalty',
  'campaigns/index',
  'campaigns/new',
  'campaigns/[id]',
  'statistics',
  'export',
  'staff',
];

function ShopStack(): ReactNode {
  const isOwner = useIsOwner();
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
      <Stack.Protected guard={isOwner}>
        {OWNER_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} />
        ))}
      </Stack.Protected>
    </Stack>
  );
}

export default function ShopLayout(): ReactNode {
  const membership = useStore(useSession().store, getActiveMembership);
  if (membership === null) return null;
  return (
    <ShopProvider key={membership.member.id} membership={membership}>
      <ScreenBannerContext value={<OfflineBanner />}>
        <RegisterActionsProvider>
          <OverlayHost>
            <ShopStack />
          </OverlayHost>
          <DoubleTapBlocker />
        </RegisterActionsProvider>
      </ScreenBannerContext>
    </ShopProvider>
  );
}
