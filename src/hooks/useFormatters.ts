import { createFormatters, type Formatters } from '../domain/formatters';
import { useAppData } from './useAppData';
import { useServices } from './useServices';

const formattersByKey = new Map<string, Formatters>();

function getFormatters(languageTag: string, currency: string): Formatters {
  const key = `${languageTag} ${currency}`;
  const formatters = formattersByKey.get(key) ?? createFormatters(languageTag, currency);
  formattersByKey.set(key, formatters);
  return formatters;
}

export function useCurrency(): string {
  const { locale } = useServices();
  return useAppData((data) => data.settings.currency) ?? locale.currency;
}

export function useFormatters(): Formatters {
  return getFormatters(useServices().locale.languageTag, useCurrency());
}
