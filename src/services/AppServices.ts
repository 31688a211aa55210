import type { ComponentType } from 'react';
import type { DocumentPicker } from './DocumentPicker';
import type { FileStorage } from './FileStorage';
import type { KeyValueStorage } from './KeyValueStorage';
import type { PhotoServices } from './PhotoServices';
import type { ViewCapture } from './ViewCapture';

export interface Clock {
  getNow: () => Date;
}

export interface DeviceLocale {
  languageTag: string;
  /** ISO 4217 code. */
  currency: string;
  /** 0 for Sunday to 6 for Saturday. */
  firstWeekday: number;
}

/** Dates are local YYYY-MM-DD strings. */
export interface DatePickerProps {
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onSelect: (date: string) => void;
  onDismiss: () => void;
}

/** Everything that the app needs from the device. Each entry point passes its own to `App`. */
export interface AppServices extends PhotoServices {
  storage: KeyValueStorage;
  files: FileStorage;
  documents: DocumentPicker;
  viewCapture: ViewCapture;
  clock: Clock;
  locale: DeviceLocale;
  /** Visible while it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
  generateId: () => string;
  playHaptic: () => void;
  openSystemSettings: () => Promise<void>;
  hideSplashScreen: () => void;
}
