import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { GUTTER, MIN_TOUCH_SIZE } from '../theme/tokens';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Row } from './layout';
import { Text } from './Text';
import { useIsNarrowWindow } from './windowSize';

const SIDE_WIDTH = 76;
const TITLE_STYLE = { lineHeight: 36 };

interface TabHeaderProps {
  title: string;
  count?: number;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

export function TabHeader({ title, count, children }: TabHeaderProps): ReactElement {
  const isNarrow = useIsNarrowWindow();
  return (
    <Bar>
      <TabTitle>
        <Text
          style={TITLE_STYLE}
          variant={isNarrow ? 'heading' : 'tabTitle'}
          role="heading"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.1}
        >
          {title}
        </Text>
        {count ? (
          <Text colour="textMuted" maxFontSizeMultiplier={1.1}>
            {count}
          </Text>
        ) : null}
      </TabTitle>
      {children}
    </Bar>
  );
}

interface StackHeaderProps {
  title?: string;
  onBack: () => void;
  /** Shows "Cancel" (a cross) instead of "Back". */
  isCancel?: boolean;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

export function StackHeader({ title, onBack, isCancel, children }: StackHeaderProps): ReactElement {
  return (
    <Bar>
      <Side>
        <IconButton
          icon={isCancel ? 'close' : 'chevron-back'}
          label={isCancel ? 'Cancel' : 'Back'}
          onPress={onBack}
        />
      </Side>
      {title ? (
        <Text variant="section" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.15}>
          {title}
        </Text>
      ) : null}
      <TrailingSide>
        <Controls>{children}</Controls>
      </TrailingSide>
    </Bar>
  );
}

interface EditorHeaderProps {
  title: string;
  onCancel: () => void;
  onSave: () => void;
  isSaveDisabled?: boolean;
}

export function EditorHeader({
  title,
  onCancel,
  onSave,
  isSaveDisabled,
}: EditorHeaderProps): ReactElement {
  return (
    <StackHeader title={title} onBack={onCancel} isCancel>
      <Button label="Save" isCompact isDisabled={isSaveDisabled} onPress={onSave} />
    </StackHeader>
  );
}

const Bar = styled(Row)`
  min-height: 60px;
  padding: 8px ${GUTTER}px;
`;

/** The count wraps out of view when the title needs the whole width. */
const TabTitle = styled.View`
  flex: 1;
  flex-direction: row;
  flex-wrap: wrap;
  align-items: baseline;
  column-gap: 7px;
  height: 36px;
  overflow: hidden;
`;

/** The width of a Save button on both sides centres the title. It shrinks before the title does. */
const Side = styled(Row)`
  flex: 1 100 ${SIDE_WIDTH}px;
  min-width: ${MIN_TOUCH_SIZE}px;
`;

const TrailingSide = styled(Row)`
  flex-grow: 1;
  justify-content: flex-end;
`;

const Controls = styled(Row)`
  justify-content: flex-end;
  min-width: ${SIDE_WIDTH}px;
`;
