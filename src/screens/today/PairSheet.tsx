import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlays/Sheet';
import { Text } from '../../components/Text';
import { listPairs } from '../../domain/collections';
import { addPairingRule, deletePairingRule } from '../../domain/ideas/pairingRules';
import type { ClothingItem } from '../../domain/records';
import { useCommit } from '../../hooks/useCommit';
import { useServices } from '../../hooks/useServices';
import { formatPair, PairThumbnails } from './PairThumbnails';

interface Props {
  items: ClothingItem[];
  onClose: () => void;
}

/** Lists the pairs of an idea; choosing one stores a pairing rule. */
export function PairSheet({ items, onClose }: Props): ReactElement {
  const commit = useCommit();
  const { generateId } = useServices();

  function blockPair([first, second]: [ClothingItem, ClothingItem]): void {
    const id = generateId();
    onClose();
    void commit(
      (data, context) => addPairingRule(data, { id, itemIds: [first.id, second.id] }, context),
      "Those two won't be paired again",
      { label: 'Undo', onPress: () => void commit((data) => deletePairingRule(data, id)) },
    );
  }

  return (
    <Sheet title="Don't pair these" onClose={onClose}>
      <Text colour="textMuted">
        {"Which two don't go together? You can change your mind in Settings, under Pairing rules."}
      </Text>
      <View>
        {listPairs(items).map((pair) => (
          <ListRow
            key={pair[0].id + pair[1].id}
            label={formatPair(pair)}
            leading={<PairThumbnails items={pair} />}
            hasChevron={false}
            onPress={() => blockPair(pair)}
          />
        ))}
      </View>
    </Sheet>
  );
}
