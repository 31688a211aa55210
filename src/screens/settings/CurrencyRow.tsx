import { useState, type ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { ActionSheet } from '../../components/overlays/ActionSheet';
import { updateSettings } from '../../domain/appData';
import { useAppData } from '../../hooks/useAppData';
import { useCommit } from '../../hooks/useCommit';
import { useServices } from '../../hooks/useServices';
import { TextPrompt } from '../shared/TextPrompt';

const COMMON_CURRENCIES = {
  USD: 'US dollar',
  EUR: 'Euro',
  GBP: 'Pound sterling',
  CAD: 'Canadian dollar',
  AUD: 'Australian dollar',
  CHF: 'Swiss franc',
  JPY: 'Japanese yen',
  CNY: 'Chinese yuan',
  INR: 'Indian rupee',
};

function validateCurrencyCode(text: string): string | null {
  return /^[a-z]{3}$/i.test(text.trim()) ? null : 'Enter a three-letter code, such as SEK';
}

export function CurrencyRow(): ReactElement {
  const deviceCurrency = useServices().locale.currency;
  const currency = useAppData((data) => data.settings.currency);
  const commit = useCommit();
  const [sheet, setSheet] = useState<'list' | 'code' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const saveCurrency = (code: string | null): Promise<boolean> =>
    commit((data) => updateSettings(data, { currency: code }));
  return (
    <>
      <ListRow
        icon="cash-outline"
        label="Currency"
        value={currency ?? deviceCurrency}
        onPress={() => setSheet('list')}
      />
      {sheet === 'list' && (
        <ActionSheet
          title="Currency"
          onClose={closeSheet}
          actions={[
            {
              label: 'Same as this device',
              detail: 'Changing the currency never converts your prices',
              value: deviceCurrency,
              isSelected: currency === null,
              onPress: () => void saveCurrency(null),
            },
            ...Object.entries(COMMON_CURRENCIES).map(([code, label]) => ({
              label,
              value: code,
              isSelected: code === currency,
              onPress: () => void saveCurrency(code),
            })),
            { label: 'Another currency…', onPress: () => setSheet('code') },
          ]}
        />
      )}
      {sheet === 'code' && (
        <TextPrompt
          title="Another currency"
          label="Currency code"
          placeholder="SEK"
          validate={validateCurrencyCode}
          onSubmit={(code) => saveCurrency(code.toUpperCase())}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
