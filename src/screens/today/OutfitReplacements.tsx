import { useMemo, type ReactElement } from 'react';
import { Column } from '../../components/layout';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import {
  applyReplacement,
  listReplacements,
  type Replacement,
} from '../../domain/ideas/replacements';
import { ROLE_NOUNS } from '../../domain/ideas/shortages';
import { updateOutfit } from '../../domain/outfits';
import type { Outfit } from '../../domain/records';
import { useAppData } from '../../hooks/useAppData';
import { useCommit } from '../../hooks/useCommit';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useToday } from '../../hooks/useToday';
import { CandidateStrip } from './CandidateStrip';

/** Renders nothing unless `outfit` is Incomplete or has an unavailable item. */
export function OutfitReplacements({ outfit }: { outfit: Outfit }): ReactElement | null {
  const appData = useAppData((data) => data);
  const today = useToday();
  const commit = useCommit();
  const replacements = useMemo(
    () => listReplacements(appData, outfit, today),
    [appData, outfit, today],
  );

  const selectCandidate = useExclusiveAction((replacedId: string | null, itemId: string) => {
    const { id: outfitId, itemIds, placements } = outfit;
    const undoReplacement = (): void =>
      void commit((data, context) =>
        updateOutfit(data, outfitId, { itemIds, placements }, context),
      );
    return commit(
      (data, context) => applyReplacement(data, { outfitId, replacedId, itemId }, context),
      'Saved',
      { label: 'Undo', onPress: undoReplacement },
    );
  });

  if (replacements.length === 0) {
    return null;
  }
  return (
    <>
      {replacements.map((replacement) => {
        const { replacedItem, candidates } = replacement;
        return (
          <Section
            key={replacedItem?.id ?? 'addition'}
            title={replacedItem ? `Replace ${replacedItem.name}` : 'Complete this outfit'}
          >
            <Column $gap={10}>
              <Text colour="textMuted">{describeReplacement(replacement)}</Text>
              {candidates.length > 0 && (
                <CandidateStrip
                  candidates={candidates}
                  onSelect={(itemId) => selectCandidate(replacedItem?.id ?? null, itemId)}
                />
              )}
            </Column>
          </Section>
        );
      })}
    </>
  );
}

function describeReplacement({ replacedItem, role, candidates }: Replacement): string {
  const hasCandidates = candidates.length > 0;
  if (!replacedItem) {
    return hasCandidates
      ? `It needs ${ROLE_NOUNS[role]}. Tap one to add it.`
      : `It needs ${ROLE_NOUNS[role]}, and nothing in your wardrobe goes with it yet.`;
  }
  const status = replacedItem.archive ? "It's archived" : "It's in the laundry";
  return hasCandidates
    ? `${status}. Tap another piece to take its place.`
    : `${status}, and nothing else in your wardrobe can take its place.`;
}
