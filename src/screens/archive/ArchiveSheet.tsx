import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/ChipGroup';
import type { IconName } from '../../components/Icon';
import { Sheet } from '../../components/overlays/Sheet';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { ARCHIVE_REASON_LABELS, archiveItems } from '../../domain/archive';
import { parsePrice } from '../../domain/prices';
import { ARCHIVE_REASONS, type ArchiveReason } from '../../domain/records';
import { formatCount } from '../../domain/text';
import { useCommit } from '../../hooks/useCommit';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useCurrency } from '../../hooks/useFormatters';

interface Props {
  itemIds: readonly string[];
  onArchived?: () => void;
  onClose: () => void;
}

const REASON_ICONS: Record<ArchiveReason, IconName> = {
  sold: 'pricetag-outline',
  donated: 'gift-outline',
  wornOut: 'cut-outline',
  other: 'ellipsis-horizontal',
};

const REASON_OPTIONS = ARCHIVE_REASONS.map((value) => ({
  value,
  label: ARCHIVE_REASON_LABELS[value],
  icon: REASON_ICONS[value],
}));

export function ArchiveSheet(props: Props): ReactElement {
  return (
    <Sheet title={`Archive ${formatCount(props.itemIds.length, 'item')}`} onClose={props.onClose}>
      <ArchiveForm {...props} />
    </Sheet>
  );
}

function ArchiveForm({ itemIds, onArchived, onClose }: Props): ReactElement {
  const commit = useCommit();
  const currency = useCurrency();
  const [reason, setReason] = useState<ArchiveReason>('other');
  const [priceText, setPriceText] = useState('');
  const [priceError, setPriceError] = useState<string | null>(null);

  const handleArchive = useExclusiveAction(async () => {
    const result = parsePrice(reason === 'sold' ? priceText : '');
    setPriceError(result.ok ? null : result.message);
    if (!result.ok) {
      return;
    }
    const input = { itemIds, reason, totalSalePrice: result.price };
    if (await commit((data, context) => archiveItems(data, input, context), 'Archived')) {
      onClose();
      onArchived?.();
    }
  });

  return (
    <>
      <Text colour="textMuted">
        Archived clothes leave your wardrobe but keep their photos, outfits and history. You can put
        them back from Settings.
      </Text>
      <ChipGroup label="Reason" options={REASON_OPTIONS} value={reason} onChange={setReason} />
      {reason === 'sold' && (
        <TextField
          label={itemIds.length === 1 ? 'Sold for' : 'Sold for, in total'}
          placeholder={`Optional, in ${currency}`}
          inputMode="decimal"
          value={priceText}
          error={priceError}
          onChangeText={setPriceText}
        />
      )}
      <Button label="Archive" icon="archive-outline" onPress={handleArchive} />
    </>
  );
}
