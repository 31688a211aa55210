import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import Svg, { Path, type PathProps } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import type { BrushStroke, Point, Size } from '../../domain/imaging/types';
import { PHOTO_OVERLAY_COLOURS } from '../../theme/photoEditorColours';
import { MaskOutline } from './MaskOutline';
import { OverlayFrame, toPhotoPoint } from './PhotoStage';
import type { MaskPreview } from './useMaskPreview';

type Brush = Omit<BrushStroke, 'points'>;

interface Props {
  size: Size;
  brush: Brush;
  preview: MaskPreview | null;
  /** The strokes that `preview` does not reflect yet. */
  pendingStrokes: BrushStroke[];
  onPaint: (points: Point[]) => void;
}

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** The points that a screen reader can paint: the centres of a three by three grid. */
const ACTION_POINTS = [
  ['top left', 'top centre', 'top right'],
  ['middle left', 'centre', 'middle right'],
  ['bottom left', 'bottom centre', 'bottom right'],
].flatMap((names, row) =>
  names.map((name, column) => ({ name, point: { x: (column + 0.5) / 3, y: (row + 0.5) / 3 } })),
);

function formatPath(points: Point[], size: Size): string {
  'worklet';
  const coordinates = points.map(({ x, y }) => `${x * size.width} ${y * size.height}`);
  // The first point is repeated, so that a single point draws a dot.
  return points.length > 0 ? `M${coordinates[0]}L${coordinates.join(' ')}` : 'M0 0';
}

function getBrushProps({ mode, radius }: Brush, size: Size): PathProps {
  return {
    fill: 'none',
    stroke: PHOTO_OVERLAY_COLOURS[mode],
    strokeWidth: 2 * radius * Math.max(size.width, size.height),
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  };
}

/** Shows the mask and takes strokes: a drag, a tap, or an accessibility action. */
export function BrushOverlay({
  size,
  brush,
  preview,
  pendingStrokes,
  onPaint,
}: Props): ReactElement {
  const livePoints = useSharedValue<Point[]>([]);
  const liveProps = useAnimatedProps(() => ({ d: formatPath(livePoints.get(), size) }));

  const extendStroke = (touch: Point): void => {
    'worklet';
    livePoints.set([...livePoints.get(), toPhotoPoint(touch, size)]);
  };
  const pan = usePanGesture({
    testID: 'brush-pan',
    minDistance: 4,
    maxPointers: 1,
    onBegin: extendStroke,
    onUpdate: extendStroke,
    onDeactivate: ({ canceled }) => {
      'worklet';
      if (!canceled) {
        scheduleOnRN(onPaint, livePoints.get());
      }
    },
    onFinalize: () => {
      'worklet';
      livePoints.set([]);
    },
  });
  const tap = useTapGesture({
    testID: 'brush-tap',
    maxDuration: 5000,
    onActivate: (touch) => {
      'worklet';
      scheduleOnRN(onPaint, [toPhotoPoint(touch, size)]);
    },
  });

  const verb = brush.mode === 'keep' ? 'Keep' : 'Remove';
  return (
    <GestureDetector gesture={useCompetingGestures(pan, tap)}>
      <OverlayFrame collapsable={false}>
        <View
          accessible
          role="img"
          aria-label="Photo with the cut-out outlined"
          accessibilityActions={ACTION_POINTS.map(({ name }) => ({
            name,
            label: `${verb} ${name}`,
          }))}
          onAccessibilityAction={({ nativeEvent: { actionName } }) =>
            onPaint(
              ACTION_POINTS.filter(({ name }) => name === actionName).map(({ point }) => point),
            )
          }
        >
          <Svg width={size.width} height={size.height} pointerEvents="none">
            {preview && (
              <MaskOutline preview={preview} photoWidth={size.width} photoHeight={size.height} />
            )}
            {pendingStrokes.map((stroke, index) => (
              <Path
                key={index}
                d={formatPath(stroke.points, size)}
                {...getBrushProps(stroke, size)}
              />
            ))}
            <AnimatedPath animatedProps={liveProps} {...getBrushProps(brush, size)} />
          </Svg>
        </View>
      </OverlayFrame>
    </GestureDetector>
  );
}
