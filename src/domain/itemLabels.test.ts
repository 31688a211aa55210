import { buildData, buildItem, context } from '../../test/builders';
import { listLabels, replaceLabel } from './itemLabels';

describe('labels', () => {
  const tagged = buildData({
    items: [buildItem({ tags: ['Gym'] }), buildItem({ tags: ['gym', 'Old'] })],
  });

  it('lists spellings that differ in case once', () => {
    expect(listLabels(tagged.items, 'tags').map(({ name }) => name)).toEqual(['Gym', 'Old']);
  });

  it('renames every spelling', () => {
    const next = replaceLabel(tagged, 'tags', 'Gym', 'Sport', context);

    expect(next.items.map(({ tags }) => tags)).toEqual([['Sport'], ['Sport', 'Old']]);
  });
});
