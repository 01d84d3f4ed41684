import type { Services } from '@muselet/mobile/src/services/services';
import { BackHandler, TextInput } from 'react-native';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserConnectivity } from './connectivity';
import { browserFileSharing, browserPrinter } from './documents';
import { browserScanner } from './scanner';
import { browserSecureStorage, createIndexedDbStorage } from './storage';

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

export function createBrowserServices(): Partial<Services> {
  emulateBackButton();
  return {
    storage: createIndexedDbStorage(),
    secureStorage: browserSecureStorage,
    connectivity: browserConnectivity,
    printer: browserPrinter,
    fileSharing: browserFileSharing,
    scanner: browserScanner,
    DatePicker: BrowserDatePicker,
    SheetTextInput: TextInput,
  };
}
