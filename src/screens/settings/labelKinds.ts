import type { IconName } from '../../components/Icon';
import type { AppData, Change } from '../../domain/appData';
import { groupByKey } from '../../domain/collections';
import { listLabels, replaceLabel, type ManagedLabelField } from '../../domain/itemLabels';
import { deleteOccasion, renameOccasion, sortOccasions } from '../../domain/occasions';
import type { StackParamList } from '../../navigation/routes';

export interface ManagedLabel {
  id: string;
  name: string;
  usageCount: number;
}

/** How the Labels screen lists, renames and deletes one kind of label. */
interface LabelKind {
  title: string;
  icon: IconName;
  emptyMessage: string;
  /** The kind of record that uses the label. */
  recordNoun: string;
  listLabels: (data: AppData) => ManagedLabel[];
  createRename: (id: string, name: string) => Change;
  createDeletion: (id: string) => Change;
}

function defineItemLabelKind(
  field: ManagedLabelField,
): Omit<LabelKind, 'title' | 'icon' | 'emptyMessage'> {
  return {
    recordNoun: 'item',
    listLabels: (data) =>
      listLabels(data.items, field).map(({ name, itemIds }) => ({
        id: name,
        name,
        usageCount: itemIds.length,
      })),
    createRename: (id, name) => (data, context) => replaceLabel(data, field, id, name, context),
    createDeletion: (id) => (data, context) => replaceLabel(data, field, id, null, context),
  };
}

function listOccasions(data: AppData): ManagedLabel[] {
  const outfitsByOccasion = groupByKey(data.outfits, (outfit) => outfit.occasionId);
  return sortOccasions(data.occasions).map(({ id, name }) => ({
    id,
    name,
    usageCount: outfitsByOccasion.get(id)?.length ?? 0,
  }));
}

export const LABEL_KINDS: Record<StackParamList['Labels']['kind'], LabelKind> = {
  occasions: {
    title: 'Occasions',
    icon: 'wine-outline',
    emptyMessage: 'Type an occasion when you build an outfit, and it will appear here.',
    recordNoun: 'outfit',
    listLabels: listOccasions,
    createRename: (id, name) => (data) => renameOccasion(data, id, name),
    createDeletion: (id) => (data) => deleteOccasion(data, id),
  },
  tags: {
    title: 'Tags',
    icon: 'pricetags-outline',
    emptyMessage: 'Add a tag to an item under More details, and it will appear here.',
    ...defineItemLabelKind('tags'),
  },
  location: {
    title: 'Locations',
    icon: 'cube-outline',
    emptyMessage: 'Say where you keep an item under More details, and it will appear here.',
    ...defineItemLabelKind('location'),
  },
};
