import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ItemThumbnail } from '../../components/items/ItemThumbnail';
import { Fill, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getUnavailableLabel } from '../../domain/items';
import type { ClothingItem } from '../../domain/records';
import { joinParts } from '../../domain/text';
import { useServices } from '../../hooks/useServices';

interface Props {
  label: string;
  isPacked: boolean;
  onToggle: () => void;
  /** Undefined for a free-text extra. */
  item?: ClothingItem;
  detail?: string | null;
  /** Set for a row that no outfit needs. */
  onRemove?: () => void;
}

export function ChecklistRow({
  label,
  isPacked,
  onToggle,
  item,
  detail,
  onRemove,
}: Props): ReactElement {
  const { playHaptic } = useServices();
  const warning = item ? getUnavailableLabel(item) : null;
  return (
    <Row $gap={0}>
      <Checkbox
        role="checkbox"
        aria-label={joinParts([label, warning ?? detail])}
        aria-checked={isPacked}
        onPress={() => {
          playHaptic();
          onToggle();
        }}
      >
        <Icon
          name={isPacked ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          colour={isPacked ? 'primary' : 'textMuted'}
        />
        {item && <ItemThumbnail item={item} size={44} />}
        <Fill>
          <Text variant="bodyStrong" colour={isPacked ? 'textMuted' : 'textPrimary'}>
            {label}
          </Text>
          {warning && (
            <Row $gap={4}>
              <Icon name={item?.archive ? 'archive' : 'water'} size={13} colour="warning" />
              <Text variant="label" colour="warning">
                {warning}
              </Text>
            </Row>
          )}
          {!warning && detail ? (
            <Text variant="detail" colour="textMuted">
              {detail}
            </Text>
          ) : null}
        </Fill>
      </Checkbox>
      {onRemove && (
        <IconButton
          icon="close"
          label={`Remove ${label}`}
          colour="textMuted"
          isPlain
          onPress={onRemove}
        />
      )}
    </Row>
  );
}

const Checkbox = styled(Touchable)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: 12px;
  min-height: 54px;
  padding: 8px 0;
`;
