import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import styled from 'styled-components/native';
import { Row } from '../../components/layout';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { ToolbarButton } from '../../components/ToolbarButton';
import type { BrushStroke, GarmentMask, RgbaImage } from '../../domain/imaging';
import { PHOTO_EDITOR_THEME } from '../../theme/photoEditorColours';
import { BrushOverlay } from './BrushOverlay';
import { PhotoStage } from './PhotoStage';
import { PhotoToolScreen } from './PhotoToolScreen';
import { useMaskPreview } from './useMaskPreview';

interface Props {
  photoUri: string;
  /** The copy of the photo that `computeMask` takes. */
  workingImage: RgbaImage;
  initialStrokes?: BrushStroke[];
  /** `mask` is never empty. */
  onDone: (strokes: BrushStroke[], mask: GarmentMask) => void;
  onCancel: () => void;
}

const MODE_OPTIONS = [
  { value: 'remove', label: 'Remove' },
  { value: 'keep', label: 'Keep' },
] as const;

const BRUSH_SIZES = [
  { label: 'Medium brush', radius: 0.025 },
  { label: 'Large brush', radius: 0.05 },
  { label: 'Small brush', radius: 0.01 },
];

const MESSAGES = {
  remove: 'Tap or paint over what should go.',
  keep: 'Tap or paint over what should stay.',
  working: 'Finding the edges…',
  empty: 'Nothing is kept. Choose Keep and paint over the garment.',
  failed: "That didn't work. Undo or paint again.",
};

export function TouchUpView(props: Props): ReactElement {
  const { photoUri, workingImage, initialStrokes = [], onDone, onCancel } = props;
  const [strokes, setStrokes] = useState(initialStrokes);
  const [mode, setMode] = useState<BrushStroke['mode']>('remove');
  const [sizeIndex, setSizeIndex] = useState(0);
  const { preview, hasFailed } = useMaskPreview(workingImage, strokes);

  const brush = { mode, radius: BRUSH_SIZES[sizeIndex].radius };
  const isUpToDate = preview?.strokes === strokes;
  const finishedMask = isUpToDate && preview.outlines.length > 0 ? preview.mask : null;

  function getStatus(): keyof typeof MESSAGES {
    if (hasFailed) {
      return 'failed';
    }
    if (!isUpToDate) {
      return 'working';
    }
    return finishedMask ? mode : 'empty';
  }
  const status = getStatus();

  return (
    <PhotoToolScreen
      title="Touch up"
      // Strokes are only appended and undone, so equal last strokes mean equal lists.
      isDirty={strokes.at(-1) !== initialStrokes.at(-1)}
      isDoneDisabled={finishedMask === null}
      onDone={() => finishedMask && onDone(strokes, finishedMask)}
      onCancel={onCancel}
      tools={
        <>
          <StatusRow>
            {status === 'working' && (
              <ActivityIndicator aria-hidden color={PHOTO_EDITOR_THEME.colours.primary} />
            )}
            <Text
              variant="detail"
              colour="textMuted"
              isCentred
              aria-live="polite"
              maxFontSizeMultiplier={1.3}
            >
              {MESSAGES[status]}
            </Text>
          </StatusRow>
          <SegmentedControl label="Brush" options={MODE_OPTIONS} value={mode} onChange={setMode} />
          <Row>
            <ToolbarButton
              icon="arrow-undo-outline"
              label="Undo"
              isDisabled={strokes.length === 0}
              onPress={() => setStrokes(strokes.slice(0, -1))}
            />
            <ToolbarButton
              icon="brush-outline"
              label={BRUSH_SIZES[sizeIndex].label}
              onPress={() => setSizeIndex((sizeIndex + 1) % BRUSH_SIZES.length)}
            />
          </Row>
        </>
      }
    >
      <PhotoStage
        photoUri={photoUri}
        aspectRatio={workingImage.width / workingImage.height}
        renderOverlay={(size) => (
          <BrushOverlay
            size={size}
            brush={brush}
            preview={preview}
            pendingStrokes={strokes.filter((stroke) => !preview?.strokes.includes(stroke))}
            onPaint={(points) => setStrokes((current) => [...current, { ...brush, points }])}
          />
        )}
      />
    </PhotoToolScreen>
  );
}

/** The height fits two lines, so that a change of message does not resize the photo mid-stroke. */
const StatusRow = styled(Row)`
  justify-content: center;
  min-height: 42px;
`;
