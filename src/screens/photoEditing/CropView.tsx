import { useState, type ReactElement } from 'react';
import { Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { ToolbarButton } from '../../components/ToolbarButton';
import { isSameEdit, NO_EDIT, rotateClockwise } from '../../domain/imaging/cropEdit';
import type { CropEdit } from '../../domain/imaging/types';
import { CropOverlay } from './CropOverlay';
import { PhotoStage } from './PhotoStage';
import { PhotoToolScreen } from './PhotoToolScreen';

interface Props {
  photoUri: string;
  /** Width over height, before any rotation. */
  aspectRatio: number;
  initialEdit?: CropEdit;
  onDone: (edit: CropEdit) => void;
  onCancel: () => void;
}

export function CropView(props: Props): ReactElement {
  const { photoUri, aspectRatio, initialEdit = NO_EDIT, onDone, onCancel } = props;
  const [edit, setEdit] = useState(initialEdit);
  return (
    <PhotoToolScreen
      title="Crop"
      isDirty={!isSameEdit(edit, initialEdit)}
      onDone={() => onDone(edit)}
      onCancel={onCancel}
      tools={
        <>
          <Text variant="detail" colour="textMuted" isCentred>
            Leave a little background around the garment.
          </Text>
          <Row>
            <ToolbarButton
              icon="refresh-outline"
              label="Rotate"
              onPress={() => setEdit(rotateClockwise)}
            />
            <ToolbarButton
              icon="scan-outline"
              label="Reset"
              isDisabled={isSameEdit(edit, NO_EDIT)}
              onPress={() => setEdit(NO_EDIT)}
            />
          </Row>
        </>
      }
    >
      <PhotoStage
        photoUri={photoUri}
        aspectRatio={aspectRatio}
        rotation={edit.rotation}
        renderOverlay={(size) => (
          <CropOverlay
            crop={edit.crop}
            size={size}
            onChange={(crop) => setEdit({ ...edit, crop })}
          />
        )}
      />
    </PhotoToolScreen>
  );
}
