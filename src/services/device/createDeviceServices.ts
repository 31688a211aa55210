import { randomUUID } from 'expo-crypto';
import { selectionAsync } from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { Linking } from 'react-native';
import type { AppServices, DeviceLocale } from '../AppServices';
import { createDeviceDocuments } from './createDeviceDocuments';
import { createDeviceFiles } from './createDeviceFiles';
import { createDevicePhotoServices } from './createDevicePhotoServices';
import { createDeviceStorage } from './createDeviceStorage';
import { createDeviceViewCapture } from './createDeviceViewCapture';
import { DeviceDatePicker } from './DeviceDatePicker';

/** expo-localization numbers weekdays from 1 for Sunday. */
const EXPO_MONDAY = 2;

function readDeviceLocale(): DeviceLocale {
  const [{ languageTag, currencyCode }] = getLocales();
  const [{ firstWeekday }] = getCalendars();
  return {
    languageTag,
    currency: currencyCode ?? 'USD',
    firstWeekday: (firstWeekday ?? EXPO_MONDAY) - 1,
  };
}

export function createDeviceServices(): AppServices {
  return {
    ...createDevicePhotoServices(),
    storage: createDeviceStorage(),
    files: createDeviceFiles(),
    documents: createDeviceDocuments(),
    viewCapture: createDeviceViewCapture(),
    clock: { getNow: () => new Date() },
    locale: readDeviceLocale(),
    DatePicker: DeviceDatePicker,
    generateId: randomUUID,
    playHaptic: () => void selectionAsync(),
    openSystemSettings: () => Linking.openSettings(),
    hideSplashScreen: SplashScreen.hide,
  };
}
