import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import styled from 'styled-components/native';
import { WHOLE_RECTANGLE, type CropHandle } from '../../domain/imaging/cropEdit';
import type { Point, Rectangle, Size } from '../../domain/imaging/types';
import { PHOTO_OVERLAY_COLOURS } from '../../theme/photoEditorColours';

interface Props {
  /** The committed crop, which screen readers announce. */
  crop: Rectangle;
  /** The crop including the drag in progress. */
  liveCrop: SharedValue<Rectangle>;
  size: Size;
  onNudge: (handle: CropHandle, offset: Point) => void;
}

const STEP = 0.05;
const OFFSET_BY_ACTION: Record<string, Point> = {
  'Move left': { x: -STEP, y: 0 },
  'Move right': { x: STEP, y: 0 },
  'Move up': { x: 0, y: -STEP },
  'Move down': { x: 0, y: STEP },
};
const ACTIONS = Object.keys(OFFSET_BY_ACTION).map((name) => ({ name, label: name }));

const CORNERS: { label: string; handle: CropHandle }[] = [
  { label: 'Top left corner', handle: { top: true, left: true } },
  { label: 'Top right corner', handle: { top: true, right: true } },
  { label: 'Bottom left corner', handle: { bottom: true, left: true } },
  { label: 'Bottom right corner', handle: { bottom: true, right: true } },
];
const CORNER_THICKNESS = 4;

/** Draws the crop rectangle and offers its drags as accessibility actions. It handles no touches. */
export function CropFrame({ crop, liveCrop, size, onNudge }: Props): ReactElement {
  const frameStyle = useAnimatedStyle(() => {
    const { x, y, width, height } = liveCrop.get();
    return {
      left: x * size.width,
      top: y * size.height,
      width: width * size.width,
      height: height * size.height,
    };
  });
  // A border as thick as the photo is long covers everything outside the crop.
  const thickness = Math.max(size.width, size.height);
  const shadeStyle = useAnimatedStyle(() => {
    const { x, y, width, height } = liveCrop.get();
    return {
      left: x * size.width - thickness,
      top: y * size.height - thickness,
      width: width * size.width + 2 * thickness,
      height: height * size.height + 2 * thickness,
    };
  });

  function getHandleProps(label: string, handle: CropHandle): ViewProps {
    return {
      accessible: true,
      role: 'img',
      'aria-label': label,
      accessibilityActions: ACTIONS,
      onAccessibilityAction: ({ nativeEvent }) =>
        onNudge(handle, OFFSET_BY_ACTION[nativeEvent.actionName]),
    };
  }

  return (
    <View style={size}>
      <ShadeClip>
        <Shade style={[{ borderWidth: thickness }, shadeStyle]} />
      </ShadeClip>
      <Frame style={frameStyle}>
        <GridLines style={VERTICAL_THIRDS} />
        <GridLines style={HORIZONTAL_THIRDS} />
        <View
          style={StyleSheet.absoluteFill}
          {...getHandleProps(describeCrop(crop), WHOLE_RECTANGLE)}
        />
        {CORNERS.map(({ label, handle }) => (
          <Corner key={label} style={getCornerStyle(handle)} {...getHandleProps(label, handle)} />
        ))}
      </Frame>
    </View>
  );
}

function describeCrop({ x, y, width, height }: Rectangle): string {
  const formatRange = (start: number, length: number): string =>
    `${Math.round(start * 100)} to ${Math.round((start + length) * 100)}%`;
  return `Crop area, ${formatRange(x, width)} across, ${formatRange(y, height)} down`;
}

function getCornerStyle({ left, top }: CropHandle): ViewStyle {
  return {
    [left ? 'left' : 'right']: -CORNER_THICKNESS,
    [top ? 'top' : 'bottom']: -CORNER_THICKNESS,
    [left ? 'borderLeftWidth' : 'borderRightWidth']: CORNER_THICKNESS,
    [top ? 'borderTopWidth' : 'borderBottomWidth']: CORNER_THICKNESS,
  };
}

const VERTICAL_THIRDS: ViewStyle = {
  left: '33.3%',
  width: '33.3%',
  height: '100%',
  borderLeftWidth: 1,
  borderRightWidth: 1,
};
const HORIZONTAL_THIRDS: ViewStyle = {
  top: '33.3%',
  height: '33.3%',
  width: '100%',
  borderTopWidth: 1,
  borderBottomWidth: 1,
};

const ShadeClip = styled.View`
  flex: 1;
  overflow: hidden;
`;

const Shade = styled(Animated.View)`
  position: absolute;
  border-color: ${PHOTO_OVERLAY_COLOURS.croppedArea};
`;

const Frame = styled(Animated.View)`
  position: absolute;
  border: 1px solid ${PHOTO_OVERLAY_COLOURS.cropFrame};
`;

const GridLines = styled.View`
  position: absolute;
  border-color: ${PHOTO_OVERLAY_COLOURS.cropGrid};
`;

const Corner = styled.View`
  position: absolute;
  width: 24px;
  height: 24px;
  border-color: ${PHOTO_OVERLAY_COLOURS.cropFrame};
`;
