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

/**
 * On a phone, a covered screen keeps its size. The browser's navigator gives it `display: none`, so a FlashList in it
 * measures its rows as 0 pixels high and mounts all of them.
 */
function keepCoveredScreenLayout(): void {
  const style = document.createElement('style');
  style.textContent = `[aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    content-visibility: hidden;
    pointer-events: none;
  }`;
  document.head.append(style);
}

export function createBrowserServices(apiUrl: string): Partial<Services> {
  emulateBackButton();
  keepCoveredScreenLayout();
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
