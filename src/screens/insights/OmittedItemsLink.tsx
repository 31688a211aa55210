import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { ClothingItem } from '../../domain/records';
import { formatCount } from '../../domain/text';
import { useOpenItemList } from '../../hooks/useOpenItemList';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';

interface Props {
  items: ClothingItem[];
  /** What the items lack, such as "price". */
  fieldName: string;
}

/** Says how many items a figure leaves out, and opens them. Renders nothing when there are none. */
export function OmittedItemsLink({ items, fieldName }: Props): ReactElement | null {
  const openItemList = useOpenItemList();
  if (items.length === 0) {
    return null;
  }
  return (
    <Link onPress={() => openItemList(`No ${fieldName}`, items)}>
      <Icon name="information-circle-outline" size={16} colour="textMuted" />
      <Text variant="detail" colour="textMuted">
        Leaves out {formatCount(items.length, 'item')} with no {fieldName}
      </Text>
      <Icon name="chevron-forward" size={13} colour="textMuted" />
    </Link>
  );
}

const Link = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 6px;
  min-height: ${MIN_TOUCH_SIZE}px;
  margin: -6px 0;
`;
