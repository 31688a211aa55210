import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { useUpdateItems } from '../../hooks/useUpdateItems';

interface Props {
  itemId: string;
  isCompact?: boolean;
}

export function PutBackButton({ itemId, isCompact = false }: Props): ReactElement {
  const updateItems = useUpdateItems();
  return (
    <Button
      label="Put back"
      variant={isCompact ? 'secondary' : 'primary'}
      isCompact={isCompact}
      onPress={() => void updateItems([itemId], { archive: null }, 'Back in your wardrobe')}
    />
  );
}
