import { use, type ReactElement } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { BottomInsetContext } from '../../components/BottomInsetContext';
import { ChipRow } from '../../components/ChipRow';
import { IconButton } from '../../components/IconButton';
import { Card, Row } from '../../components/layout';
import { ToolbarButton } from '../../components/ToolbarButton';
import { Touchable } from '../../components/Touchable';
import { flipPiece, moveLayer, transformPiece } from '../../domain/flatLay/edits';
import { CANVAS_BACKGROUNDS, type CanvasBackground } from '../../domain/records';
import { MIN_TOUCH_SIZE, RADIUS } from '../../theme/tokens';
import { NUDGES } from './nudges';
import type { ArrangementEditor } from './useArrangement';

interface Props {
  editor: ArrangementEditor;
  background: CanvasBackground;
  selectedId: string | null;
  onDeselect: () => void;
}

const BACKGROUND_LABELS: Record<CanvasBackground, string> = {
  sand: 'Sand',
  sky: 'Sky',
  mint: 'Mint',
  rose: 'Rose',
  lilac: 'Lilac',
  white: 'White',
};

const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

/** The floating toolbar, below a row that nudges the selected piece or picks the background. */
export function CanvasToolbar({ editor, background, selectedId, onDeselect }: Props): ReactElement {
  const { arrangement, placements, setPlacements, applyChanges } = editor;
  const bottomInset = use(BottomInsetContext);
  const layerIndex = placements.findIndex(({ itemId }) => itemId === selectedId);
  const itemId = selectedId ?? '';
  return (
    <>
      <OptionRow>
        <ChipRow>
          {selectedId === null ? (
            CANVAS_BACKGROUNDS.map((option) => (
              <Swatch
                key={option}
                role="radio"
                aria-label={`${BACKGROUND_LABELS[option]} background`}
                aria-checked={option === background}
                onPress={() => applyChanges({ background: option })}
                $background={option}
                $isSelected={option === background}
              />
            ))
          ) : (
            <Row $gap={0}>
              {NUDGES.map(({ label, icon, isIconMirrored, transform }) => (
                <View key={label} style={isIconMirrored && MIRRORED_STYLE}>
                  <IconButton
                    icon={icon}
                    label={label}
                    isPlain
                    onPress={() => setPlacements(transformPiece(placements, itemId, transform))}
                  />
                </View>
              ))}
            </Row>
          )}
        </ChipRow>
      </OptionRow>
      <Toolbar style={{ marginBottom: Math.max(bottomInset, 10) }}>
        <ToolbarButton
          icon="swap-horizontal-outline"
          label="Flip"
          isDisabled={layerIndex === -1}
          onPress={() => setPlacements(flipPiece(placements, itemId))}
        />
        <ToolbarButton
          icon="chevron-up-outline"
          label="Forward"
          isDisabled={layerIndex === -1 || layerIndex === placements.length - 1}
          onPress={() => setPlacements(moveLayer(placements, itemId, 1))}
        />
        <ToolbarButton
          icon="chevron-down-outline"
          label="Backward"
          isDisabled={layerIndex <= 0}
          onPress={() => setPlacements(moveLayer(placements, itemId, -1))}
        />
        <ToolbarButton
          icon="color-palette-outline"
          label="Colour"
          colour={selectedId === null ? 'primary' : undefined}
          onPress={onDeselect}
        />
        <ToolbarButton
          icon="color-wand-outline"
          label="Reset"
          isDisabled={arrangement.placements.length === 0 && arrangement.background === null}
          onPress={() => applyChanges({ placements: [], background: null })}
        />
      </Toolbar>
    </>
  );
}

const OptionRow = styled.View`
  align-self: center;
  max-width: 100%;
`;

const Swatch = styled(Touchable)<{ $background: CanvasBackground; $isSelected: boolean }>`
  width: ${MIN_TOUCH_SIZE}px;
  height: ${MIN_TOUCH_SIZE}px;
  border-width: ${({ $isSelected }) => ($isSelected ? 3 : 1)}px;
  border-color: ${({ theme, $isSelected }) => theme.colours[$isSelected ? 'primary' : 'outline']};
  border-radius: ${RADIUS.full}px;
  background-color: ${({ theme, $background }) => theme.colours.canvas[$background]};
`;

const Toolbar = styled(Card)`
  flex-direction: row;
  align-self: center;
  gap: 0px;
  width: 94%;
  max-width: 420px;
  margin-top: 10px;
  padding: 4px;
`;
