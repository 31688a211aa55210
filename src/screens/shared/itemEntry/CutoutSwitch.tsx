import type { ReactElement } from 'react';
import { SegmentedControl } from '../../../components/SegmentedControl';
import type { ItemPhoto } from '../../../domain/records';

interface Props {
  photo: ItemPhoto;
  onChange: (isCutoutSelected: boolean) => void;
}

const OPTIONS = [
  { value: 'original', label: 'Original' },
  { value: 'cutout', label: 'Cut-out' },
] as const;

export function CutoutSwitch({ photo, onChange }: Props): ReactElement {
  return (
    <SegmentedControl
      label="Photo version"
      options={OPTIONS}
      value={photo.cutout?.isSelected ? 'cutout' : 'original'}
      onChange={(value) => onChange(value === 'cutout')}
    />
  );
}
