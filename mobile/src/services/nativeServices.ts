import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { createHttpApi } from './api/httpApi';
import { cameraScanner } from './device/cameraScanner';
import { createConnectivity } from './device/connectivity';
import { nativeFileSharing } from './device/fileSharing';
import { nativeHaptics } from './device/haptics';
import { keepScreenAwake } from './device/keepScreenAwake';
import { ManualCardTerminal } from './device/ManualCardTerminal';
import { NativeDatePicker } from './device/NativeDatePicker';
import { nativePrinter } from './device/printer';
import { nativeSecureStorage } from './device/secureStorage';
import type { Services } from './services';

export function createNativeServices(apiUrl: string): Services {
  return {
    api: createHttpApi(apiUrl),
    cardTerminal: new ManualCardTerminal(),
    storage: AsyncStorage,
    secureStorage: nativeSecureStorage,
    connectivity: createConnectivity(apiUrl),
    clock: { now: () => new Date() },
    createId: randomUUID,
    printer: nativePrinter,
    fileSharing: nativeFileSharing,
    scanner: cameraScanner,
    haptics: nativeHaptics,
    keepScreenAwake,
    DatePicker: NativeDatePicker,
    // Its ref is declared with the gesture handler's type, but it is React Native's TextInput.
    SheetTextInput: BottomSheetTextInput as Services['SheetTextInput'],
  };
}
