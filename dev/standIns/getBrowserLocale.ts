import type { DeviceLocale } from '../../src/services/AppServices';

/** A browser reports a language but no currency, so the preview imitates one of two phones. */
export function getBrowserLocale(): DeviceLocale {
  const languageTag = navigator.language;
  return languageTag === 'en-US'
    ? { languageTag, currency: 'USD', firstWeekday: 0 }
    : { languageTag, currency: 'GBP', firstWeekday: 1 };
}
