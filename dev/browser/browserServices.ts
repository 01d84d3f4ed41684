import type { Services } from '@muselet/mobile/src/services/services';
import { BackHandler, TextInput } from 'react-native';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserConnectivity } from './connectivity';
import { browserPrinter, createBrowserFileSharing } from './documents';
import { browserPasskeys } from './passkeys';
import { pickBrowserPhoto, pickBrowserSpreadsheet } from './pickers';
import { browserScanner } from './scanner';
import { browserPhotoStorage, browserSecureStorage, createIndexedDbStorage } from './storage';

/** In the preview, Escape stands for Android's back button. */
function emulateBackButton(): void {
  const handlers: (() => unknown)[] = [];
  window.addEventListener('keydown', (event) => event.key === 'Escape' && handlers.at(-1)?.(), {
    capture: true,
  });
  Object.assign(BackHandler, {
    addEventListener(_eventName: string, handler: () => unknown) {
      handlers.push(handler);
      return { remove: () => handlers.splice(handlers.indexOf(handler), 1) };
    },
  });
}

export function createBrowserServices(apiUrl: string): Partial<Services> {
  emulateBackButton();
  return {
    storage: createIndexedDbStorage(),
    secureStorage: browserSecureStorage,
    connectivity: browserConnectivity,
    printer: browserPrinter,
    fileSharing: createBrowserFileSharing(apiUrl),
    photoStorage: browserPhotoStorage,
    passkeys: browserPasskeys,
    pickSpreadsheet: pickBrowserSpreadsheet,
    pickPhoto: pickBrowserPhoto,
    scanner: browserScanner,
    DatePicker: BrowserDatePicker,
    SheetTextInput: TextInput,
  };
}
