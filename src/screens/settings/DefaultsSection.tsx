import type { ReactElement } from 'react';
import { Card } from '../../components/layout';
import { Section } from '../../components/Section';
import type { SegmentOption } from '../../components/SegmentedControl';
import type { Layout } from '../../domain/records';
import { SettingChoice } from './SettingChoice';

const LAYOUT_OPTIONS: SegmentOption<Layout>[] = [
  { value: 'rows', label: 'Rows' },
  { value: 'cards', label: 'Cards' },
  { value: 'grid', label: 'Grid' },
];

export function DefaultsSection(): ReactElement {
  return (
    <Section title="Defaults">
      <Card $gap={14}>
        <SettingChoice
          name="startTab"
          label="Start tab"
          options={[
            { value: 'wardrobe', label: 'Wardrobe' },
            { value: 'outfits', label: 'Outfits' },
          ]}
        />
        <SettingChoice name="wardrobeLayout" label="Wardrobe layout" options={LAYOUT_OPTIONS} />
        <SettingChoice name="outfitLayout" label="Outfits layout" options={LAYOUT_OPTIONS} />
      </Card>
    </Section>
  );
}
