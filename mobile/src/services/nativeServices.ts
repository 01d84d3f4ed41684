import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { modelName } from 'expo-device';
import { createHttpApi } from './api/httpApi';
import { cameraScanner } from './device/cameraScanner';
import { createConnectivity } from './device/connectivity';
import { createFileSharing } from './device/fileSharing';
import { nativeHaptics } from './device/haptics';
import { keepScreenAwake } from './device/keepScreenAwake';
import { ManualCardTerminal } from './device/ManualCardTerminal';
import { NativeDatePicker } from './device/NativeDatePicker';
import { nativePasskeys } from './device/passkeys';
import { nativePhotoStorage } from './device/photoStorage';
import { pickPhoto } from './device/pickPhoto';
import { pickSpreadsheet } from './device/pickSpreadsheet';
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
    fileSharing: createFileSharing(apiUrl),
    photoStorage: nativePhotoStorage,
    passkeys: nativePasskeys,
    deviceModel: modelName,
    pickSpreadsheet,
    pickPhoto,
    scanner: cameraScanner,
    haptics: nativeHaptics,
    keepScreenAwake,
    DatePicker: NativeDatePicker,
    // Its ref is declared with the gesture handler's type, but it is React Native's TextInput.
    SheetTextInput: BottomSheetTextInput as Services['SheetTextInput'],
  };
}
