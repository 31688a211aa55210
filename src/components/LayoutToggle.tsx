import type { ReactElement } from 'react';
import type { Layout } from '../domain/records';
import { SegmentedControl, type SegmentOption } from './SegmentedControl';

const OPTIONS: SegmentOption<Layout>[] = [
  { value: 'rows', label: 'Rows layout', icon: 'list-outline' },
  { value: 'cards', label: 'Cards layout', icon: 'tablet-landscape-outline' },
  { value: 'grid', label: 'Grid layout', icon: 'apps-outline' },
];

interface Props {
  layout: Layout;
  onChange: (layout: Layout) => void;
}

export function LayoutToggle({ layout, onChange }: Props): ReactElement {
  return <SegmentedControl label="Layout" options={OPTIONS} value={layout} onChange={onChange} />;
}
