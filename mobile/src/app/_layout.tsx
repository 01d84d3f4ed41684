import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { LaunchScreen } from '../components/shell/LaunchScreen';
import { ConfirmationHost, OverlayHost, ToastHost } from '../components/ui';
import { FONT_ASSETS } from '../constants/fonts';
import { LocaleProvider } from '../context/LocaleProvider';
import { useServices } from '../context/ServicesContext';
import { SessionContext, useSession } from '../context/SessionContext';
import { useLoadedValue } from '../hooks/useLoadedValue';
import { getActiveMembership, loadSession } from '../stores/session';

export { CrashScreen as ErrorBoundary } from '../components/shell/CrashScreen';

/** When a guard closes the current route, the first open one below takes its place. */
function RootStack(): ReactNode {
  const { store } = useSession();
  const isSignedIn = useStore(store, (state) => state.isSignedIn);
  const hasShops = useStore(store, (state) => state.memberships.length > 0);
  const hasActiveShop = useStore(store, (state) => getActiveMembership(state) !== null);
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={hasActiveShop}>
        <Stack.Screen name="(shop)" />
      </Stack.Protected>
      <Stack.Protected guard={hasShops && !hasActiveShop}>
        <Stack.Screen name="shops" />
      </Stack.Protected>
      <Stack.Protected guard={isSignedIn && !hasActiveShop}>
        <Stack.Screen name="shop-setup" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="(auth)/sign-in" />
      </Stack.Protected>
    </Stack>
  );
}

export default function RootLayout(): ReactNode {
  const services = useServices();
  const session = useLoadedValue(() => loadSession(services));
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

  if (session === null || (!areFontsLoaded && fontError === null)) return <LaunchScreen />;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <SessionContext value={session}>
          <LocaleProvider>
            <StatusBar style="light" />
            <OverlayHost>
              <RootStack />
            </OverlayHost>
            <ConfirmationHost />
            <ToastHost />
          </LocaleProvider>
        </SessionContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
