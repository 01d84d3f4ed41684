import { createNativeServices } from '@muselet/mobile/src/services/nativeServices';
import type { Services } from '@muselet/mobile/src/services/services';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { z } from 'zod';
import { createBrowserServices } from './browser/browserServices';
import { DEV_API_PORT } from './constants';
import { createFakeCardTerminal } from './fakeCardTerminal';

/** The backend runs on the machine that serves the bundle, which a phone knows only by Expo's host address. */
function resolveApiUrl(): string {
  const host =
    Platform.OS === 'web' ? window.location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${host}:${DEV_API_PORT}`;
}

/** The production services, with stand-ins for the native modules that a browser lacks. */
export function createDevServices(): Services {
  const fakeCardOutcome = z
    .enum(['approved', 'declined', 'cancelled'])
    .optional()
    .parse(process.env.EXPO_PUBLIC_FAKE_CARD_OUTCOME);
  return {
    ...createNativeServices(resolveApiUrl()),
    ...(Platform.OS === 'web' && createBrowserServices(resolveApiUrl())),
    ...(fakeCardOutcome !== undefined && { cardTerminal: createFakeCardTerminal(fakeCardOutcome) }),
  };
}
