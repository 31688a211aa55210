import type { ReactElement } from 'react';
import { Field } from '../../components/Field';
import { SegmentedControl, type SegmentOption } from '../../components/SegmentedControl';
import type { Settings } from '../../domain/records';
import { useAppData } from '../../hooks/useAppData';
import { useUpdateSettings } from '../../hooks/useCommit';

type ChoiceName = 'startTab' | 'wardrobeLayout' | 'outfitLayout' | 'colourScheme';

interface Props<Name extends ChoiceName> {
  name: Name;
  label: string;
  options: SegmentOption<Settings[Name]>[];
}

/** A labelled segmented control that edits one setting. */
export function SettingChoice<Name extends ChoiceName>({
  name,
  label,
  options,
}: Props<Name>): ReactElement {
  const value = useAppData((data) => data.settings[name]);
  const updateSettings = useUpdateSettings();
  return (
    <Field label={label}>
      <SegmentedControl
        label={label}
        options={options}
        value={value}
        onChange={(next) => updateSettings({ [name]: next })}
      />
    </Field>
  );
}
