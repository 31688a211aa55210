import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { Button } from '../../components/Button';
import { ItemImage } from '../../components/items/ItemImage';
import { Card, Column, Row } from '../../components/layout';
import { ActionSheet, type SheetAction } from '../../components/overlays/ActionSheet';
import { Text } from '../../components/Text';
import { ToolbarButton } from '../../components/ToolbarButton';
import { isTransparentPhoto, selectCutout } from '../../domain/itemPhoto';
import { resolveColour } from '../../domain/itemSuggestions';
import { getColour, RADIUS } from '../../theme/tokens';
import { CutoutSwitch } from '../shared/itemEntry/CutoutSwitch';
import { PhotoNotice } from '../shared/itemEntry/PhotoNotice';
import { CropButton } from './CropButton';
import { PhotoSourceCard } from './PhotoSourceCard';
import { TouchUpButton } from './TouchUpButton';
import type { ItemFormControl } from './useItemForm';
import type { PhotoJobs, PhotoJobStage } from './usePhotoJobs';
import type { PhotoSources } from './usePhotoSources';

interface Props {
  control: ItemFormControl;
  jobs: PhotoJobs;
  sources: PhotoSources;
  /** Omit it for an existing item. */
  onAddSeveral?: () => void;
}

const STAGE_LABELS: Record<PhotoJobStage, string> = {
  importing: 'Preparing the photo…',
  analysing: 'Finding the garment…',
  cutting: 'Cutting it out…',
};

export function PhotoSection({ control, jobs, sources, onAddSeveral }: Props): ReactElement {
  const { form, update } = control;
  const { photoUri, uncroppedUri, cutout } = form.photo;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const appearance = { ...form.photo, categoryId: form.categoryId, colour: resolveColour(form) };
  const canCutOut = photoUri !== null && (cutout !== null || !isTransparentPhoto(photoUri));

  const actions: SheetAction[] = [
    { label: 'Take photo', icon: 'camera-outline', onPress: sources.takePhoto },
    { label: 'Choose from gallery', icon: 'images-outline', onPress: sources.chooseFromGallery },
    {
      label: 'Paste',
      icon: 'clipboard-outline',
      detail: 'A picture or cut-out that you copied',
      onPress: sources.paste,
    },
    {
      label: 'Remove photo',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: jobs.removePhoto,
    },
  ];

  function switchVersion(path: string, isCutoutSelected: boolean): void {
    if (isCutoutSelected && cutout === null && jobs.stage === null) {
      jobs.requestCutout(path);
    } else if (cutout !== null) {
      jobs.setProblem(null);
      update({ photo: selectCutout(form.photo, isCutoutSelected) });
    }
  }

  return (
    <Column $gap={12}>
      {photoUri === null && jobs.stage === null ? (
        <PhotoSourceCard appearance={appearance} sources={sources} onAddSeveral={onAddSeveral} />
      ) : (
        <Card $padding={8} $gap={8}>
          <Picture>
            <ItemImage item={appearance} isFullSize />
            {jobs.stage && <Progress stage={jobs.stage} onCancel={jobs.cancel} />}
          </Picture>
          {canCutOut && (
            <CutoutSwitch
              photo={form.photo}
              onChange={(isSelected) => switchVersion(photoUri, isSelected)}
            />
          )}
          {photoUri !== null && (
            <Row>
              <CropButton photoPath={photoUri} uncroppedUri={uncroppedUri} jobs={jobs} />
              {canCutOut && <TouchUpButton photoPath={photoUri} jobs={jobs} />}
              <ToolbarButton
                label="Change"
                icon="camera-outline"
                onPress={() => setIsSheetOpen(true)}
              />
            </Row>
          )}
        </Card>
      )}
      {jobs.problem && (
        <PhotoNotice problem={jobs.problem} onDismiss={() => jobs.setProblem(null)} />
      )}
      {isSheetOpen && (
        <ActionSheet title="Photo" actions={actions} onClose={() => setIsSheetOpen(false)} />
      )}
    </Column>
  );
}

function Progress({
  stage,
  onCancel,
}: {
  stage: PhotoJobStage;
  onCancel: () => void;
}): ReactElement {
  const { colours } = useTheme();
  return (
    <ProgressPill>
      <ActivityIndicator aria-hidden color={colours.primary} />
      <Text variant="control" aria-live="polite">
        {STAGE_LABELS[stage]}
      </Text>
      <Button label="Stop" variant="text" isCompact onPress={onCancel} />
    </ProgressPill>
  );
}

const Picture = styled.View`
  width: 100%;
  aspect-ratio: 1.45;
  align-items: center;
  padding: 12px;
  border-radius: ${RADIUS.tile}px;
  background-color: ${getColour('photoBackground')};
`;

const ProgressPill = styled(Row)`
  position: absolute;
  bottom: 12px;
  max-width: 100%;
  padding: 0 8px 0 14px;
  border: 1px solid ${getColour('outline')};
  border-radius: ${RADIUS.sheet}px;
  background-color: ${getColour('surface')};
`;
