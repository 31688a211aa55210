import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { joinParts } from '../domain/text';
import { Icon, type IconName } from './Icon';
import { IconFrame } from './IconFrame';
import { Fill } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  detail?: string;
  icon?: IconName;
  /** Shown instead of `icon`. */
  leading?: ReactNode;
  /** Short text before the chevron. */
  value?: string;
  hasChevron?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** When set, the row is one option of a set. */
  isSelected?: boolean;
}

/** A row of a settings group or a menu. */
export function ListRow({
  label,
  onPress,
  detail,
  icon,
  leading,
  value,
  hasChevron = true,
  isDestructive = false,
  isDisabled = false,
  isSelected,
}: Props): ReactElement {
  const isOption = isSelected !== undefined;
  return (
    <Container
      role={isOption ? 'radio' : 'button'}
      aria-label={joinParts([label, detail, value])}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
    >
      {leading}
      {icon && (
        <IconFrame>
          <Icon name={icon} size={18} colour={isDestructive ? 'error' : 'primary'} />
        </IconFrame>
      )}
      <Fill>
        <Text variant="bodyStrong" colour={isDestructive ? 'error' : 'textPrimary'}>
          {label}
        </Text>
        {detail ? (
          <Text variant="detail" colour="textMuted">
            {detail}
          </Text>
        ) : null}
      </Fill>
      {value ? <Text colour="textMuted">{value}</Text> : null}
      {isSelected && <Icon name="checkmark" colour="primary" />}
      {hasChevron && !isOption && <Icon name="chevron-forward" size={16} colour="textMuted" />}
    </Container>
  );
}

const Container = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  min-height: 54px;
  padding: 8px 0;
`;
