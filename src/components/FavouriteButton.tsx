import type { ReactElement } from 'react';
import { IconButton } from './IconButton';

interface Props {
  isFavourite: boolean;
  onChange: (isFavourite: boolean) => void;
}

export function FavouriteButton({ isFavourite, onChange }: Props): ReactElement {
  return (
    <IconButton
      icon={isFavourite ? 'heart' : 'heart-outline'}
      label="Favourite"
      colour={isFavourite ? 'accent' : 'textPrimary'}
      isChecked={isFavourite}
      onPress={() => onChange(!isFavourite)}
    />
  );
}
