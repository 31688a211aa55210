import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/overlays/Sheet';
import { getItemRole } from '../../domain/categories';
import { rankAlternatives } from '../../domain/ideas/replacements';
import type { IdeaRequest } from '../../domain/ideas/suggestions';
import type { ClothingItem } from '../../domain/records';
import { useAppData } from '../../hooks/useAppData';
import { useOpenItem } from '../../hooks/useAppNavigation';
import { CandidateStrip } from './CandidateStrip';

interface Props {
  item: ClothingItem;
  /** Every item of the idea, including `item`. */
  ideaItems: ClothingItem[];
  request: IdeaRequest;
  /** Null removes `item` from the idea. */
  onReplace: (replacementId: string | null) => void;
  onClose: () => void;
}

export function SwapSheet({ item, ideaItems, request, onReplace, onClose }: Props): ReactElement {
  const data = useAppData((appData) => appData);
  const openItem = useOpenItem();
  const candidates = useMemo(
    () => rankAlternatives(data, request, ideaItems, item),
    [data, request, ideaItems, item],
  );
  const isOptional =
    getItemRole(data.categories, item) === 'outerwear' && request.weather !== 'cold';

  function replaceItem(replacementId: string | null): void {
    onClose();
    onReplace(replacementId);
  }

  return (
    <Sheet title={`Swap ${item.name}`} onClose={onClose}>
      {candidates.length > 0 ? (
        <CandidateStrip candidates={candidates} onSelect={replaceItem} />
      ) : (
        <Notice
          icon="information-circle-outline"
          message={`Nothing else goes with the rest in ${request.weather} weather.`}
        />
      )}
      <View>
        {isOptional && (
          <ListRow
            icon="remove-circle-outline"
            label="Leave it out"
            hasChevron={false}
            onPress={() => replaceItem(null)}
          />
        )}
        <ListRow
          icon="shirt-outline"
          label="View item"
          onPress={() => {
            onClose();
            openItem(item.id);
          }}
        />
      </View>
    </Sheet>
  );
}
