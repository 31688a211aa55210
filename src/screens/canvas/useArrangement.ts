import { useMemo, useState } from 'react';
import { createLayoutPiece } from '../../components/outfits/createLayoutPiece';
import { arePlacementsEqual } from '../../domain/flatLay/edits';
import { resolvePlacements } from '../../domain/flatLay/resolvePlacements';
import { createUndoHistory, pushState, redoStep, undoStep } from '../../domain/flatLay/undoHistory';
import type { ClothingItem, Outfit, Placement } from '../../domain/records';
import { useAppData } from '../../hooks/useAppData';

type Arrangement = Pick<Outfit, 'placements' | 'background'>;

export interface ArrangementEditor {
  /** As it is stored: no placements means the automatic layout. */
  arrangement: Arrangement;
  /** One for each item. */
  placements: Placement[];
  aspectRatios: Record<string, number>;
  isDirty: boolean;
  canUndo: boolean;
  canRedo: boolean;
  applyChanges: (changes: Partial<Arrangement>) => void;
  setPlacements: (placements: Placement[]) => void;
  undo: () => void;
  redo: () => void;
}

export function useArrangement(outfit: Outfit, items: ClothingItem[]): ArrangementEditor {
  const categories = useAppData((data) => data.categories);
  const saved = { placements: outfit.placements, background: outfit.background };
  const [history, setHistory] = useState(() => createUndoHistory(saved));
  const arrangement = history.present;
  const pieces = useMemo(
    () => items.map((item) => createLayoutPiece(categories, item)),
    [categories, items],
  );
  const placements = useMemo(
    () => resolvePlacements(pieces, arrangement.placements),
    [pieces, arrangement.placements],
  );

  function applyChanges(changes: Partial<Arrangement>): void {
    setHistory((current) => pushState(current, { ...current.present, ...changes }));
  }

  /** A drag that missed every piece must not turn the automatic layout into a stored one. */
  function setPlacements(nextPlacements: Placement[]): void {
    if (!arePlacementsEqual(nextPlacements, placements)) {
      applyChanges({ placements: nextPlacements });
    }
  }

  return {
    arrangement,
    placements,
    aspectRatios: Object.fromEntries(pieces.map((piece) => [piece.itemId, piece.aspectRatio])),
    isDirty:
      arrangement.background !== saved.background ||
      !arePlacementsEqual(arrangement.placements, saved.placements),
    canUndo: history.past.length > 0,
    canRedo: history.future.length > 0,
    applyChanges,
    setPlacements,
    undo: () => setHistory(undoStep),
    redo: () => setHistory(redoStep),
  };
}
