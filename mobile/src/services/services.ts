import { CONTENT_TYPES, type Api, type Photo, type Ticket } from '@muselet/domain';
import type { ComponentType, RefAttributes } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** Values stay on this device: they are not restored onto another one from a backup. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Connectivity {
  /** Calls `listener` when the network comes or goes. Returns the function that unsubscribes. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export interface Clock {
  now(): Date;
}

export type ChargeOutcome = 'approved' | 'declined' | 'cancelled';

export interface ChargeResult {
  outcome: ChargeOutcome;
  externalRef: string | null;
}

export interface CardTerminal {
  charge(amountCents: number): Promise<ChargeResult>;
  /** Present on a terminal whose outcome the cashier reports. Resolves the charge in progress. */
  reportOutcome?(outcome: ChargeOutcome): void;
}

export interface Printer {
  /** Resolves to false if the user is known to have cancelled. */
  print(ticket: Ticket): Promise<boolean>;
}

export interface Download {
  /** The path and query, relative to the API's address. */
  path: string;
  headers: Record<string, string>;
  fileName: string;
  fileType: keyof typeof CONTENT_TYPES;
  onProgress: (receivedBytes: number) => void;
  signal: AbortSignal;
}

export interface PickedFile {
  name: string;
  base64: string;
}

export type PhotoSource = 'camera' | 'library';

export interface PhotoStorage {
  /** Returns the URI of each stored photo, by id. */
  listUris(shopId: string): Promise<Map<string, string>>;
  /** Returns the URI of the stored photo. */
  write(shopId: string, photo: Photo): Promise<string>;
  remove(shopId: string, ids: readonly string[]): Promise<void>;
}

/** Takes and returns WebAuthn JSON. A prompt that is cancelled or unsupported rejects with an `AppError`. */
export interface Passkeys {
  create(options: object): Promise<object>;
  get(options: object): Promise<object>;
}

export interface FileSharing {
  /** Rejects with an `ApiError` if the download fails. */
  shareDownload(download: Download): Promise<void>;
  shareTicket(ticket: Ticket, fileName: string): Promise<void>;
}

export interface ViewfinderProps {
  isTorchOn: boolean;
  /** Called for every frame in which a barcode is visible. */
  onScan: (barcode: string) => void;
  onUnavailable: () => void;
}

export interface BarcodeScanner {
  /** Resolves to true if the camera may be used. Shows the system prompt only if `shouldPrompt` is true. */
  checkPermission(shouldPrompt: boolean): Promise<boolean>;
  openSettings(): Promise<void>;
  Viewfinder: ComponentType<ViewfinderProps>;
}

/** Dates are YYYY-MM-DD. The picker is open while it is mounted. */
export interface DatePickerProps {
  title: string;
  date: string;
  maxDate: string;
  onSelect: (date: string) => void;
  onClose: () => void;
}

export interface Haptics {
  play(feedback: 'tap' | 'success' | 'warning'): void;
}

/** What the stores need. It has no user interface, so the stores also run in Node. */
export interface CoreServices {
  api: Api;
  cardTerminal: CardTerminal;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  photoStorage: PhotoStorage;
  connectivity: Connectivity;
  clock: Clock;
  createId: () => string;
}

/** Everything that the app takes from the outside. An entry point passes it to `registerApp`. */
export interface Services extends CoreServices {
  printer: Printer;
  fileSharing: FileSharing;
  scanner: BarcodeScanner;
  haptics: Haptics;
  passkeys: Passkeys;
  /** Such as "iPhone 15". It names a passkey. */
  deviceModel: string | null;
  /** Resolves to null if the user cancels. */
  pickSpreadsheet: () => Promise<PickedFile | null>;
  /** Resolves to a resized JPEG in base64, or null if the user cancels. */
  pickPhoto: (source: PhotoSource) => Promise<string | null>;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake: () => () => void;
  DatePicker: ComponentType<DatePickerProps>;
  /** The text input that moves a sheet above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps & RefAttributes<TextInput>>;
}
