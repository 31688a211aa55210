import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { toLocalDate } from '../src/domain/dates';
import type { AppServices } from '../src/services/AppServices';
import { DEFAULT_SEED } from './sampleData';
import { createScenarioStorage } from './scenarios';
import { BrowserDatePicker } from './standIns/BrowserDatePicker';
import { browserViewCapture } from './standIns/browserViewCapture';
import { createBrowserClock } from './standIns/createBrowserClock';
import { createBrowserDocuments } from './standIns/createBrowserDocuments';
import { createBrowserFiles } from './standIns/createBrowserFiles';
import { createBrowserPhotoServices } from './standIns/createBrowserPhotoServices';
import { getBrowserLocale } from './standIns/getBrowserLocale';

const HAPTIC_DURATION_MS = 10;

/** `query` holds the options of the preview: `scenario`, `today` and `seed`. */
export async function createPreviewServices(query: URLSearchParams): Promise<AppServices> {
  const scenarioName = query.get('scenario');
  const clock = createBrowserClock(query.get('today'));
  const files = await createBrowserFiles({ isPersistent: scenarioName === null });
  const storage =
    scenarioName === null
      ? AsyncStorage
      : await createScenarioStorage(scenarioName, {
          today: toLocalDate(clock.getNow()),
          seed: Number(query.get('seed') ?? DEFAULT_SEED),
          files,
        });
  return {
    ...createBrowserPhotoServices({ isPermissionDenied: scenarioName === 'permission-denied' }),
    storage,
    files,
    documents: createBrowserDocuments(),
    viewCapture: browserViewCapture,
    clock,
    locale: getBrowserLocale(),
    DatePicker: BrowserDatePicker,
    generateId: randomUUID,
    playHaptic: () => navigator.vibrate?.(HAPTIC_DURATION_MS),
    openSystemSettings: async () => window.alert("On a phone, this opens Cedar's system settings."),
    // The page has no splash screen. The Playwright harness waits for this attribute.
    hideSplashScreen: () => document.body.setAttribute('data-launched', ''),
  };
}
