import { useEffect, useEffectEvent } from 'react';
import { runCleanup } from '../../db/runCleanup';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServices } from '../../hooks/useServices';
import { recoverDraft } from '../../photos/itemDraft';

/** At launch, reopens the screen whose picker outlived the process, and cleans `drafts/`. */
export function useDraftRecovery(): void {
  const services = useServices();
  const navigation = useAppNavigation();

  const reopenDraft = useEffectEvent(async () => {
    const recovery = await recoverDraft(services);
    if (recovery === null) {
      return;
    }
    const { draft, pendingUris } = recovery;
    if (draft.screen === 'ItemEditor') {
      navigation.navigate('ItemEditor', { recoveredForm: draft.form, pendingUris });
    } else {
      const { categoryId, entries: recoveredEntries } = draft;
      navigation.navigate('BatchImport', { categoryId, recoveredEntries, pendingUris });
    }
  });

  useEffect(() => {
    void runCleanup('recover the item draft', () => reopenDraft());
  }, []);
}
