import type { Api, Ticket } from '@muselet/domain';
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

export interface FileSharing {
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
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake: () => () => void;
  DatePicker: ComponentType<DatePickerProps>;
  /** The text input that moves a sheet above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps & RefAttributes<TextInput>>;
}
