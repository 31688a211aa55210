import type { ReactElement } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import { useBodyContentStyle } from './useBodyContentStyle';

const CONTENT_STYLE = { gap: 10 };

/** A virtualised column of cards, as wide as a `ScrollBody`. */
export function CardList<Row>({
  contentContainerStyle,
  ...props
}: FlatListProps<Row>): ReactElement {
  return (
    <FlatList
      contentContainerStyle={[useBodyContentStyle(), CONTENT_STYLE, contentContainerStyle]}
      {...props}
    />
  );
}
