/** Android can kill the process while a picker is open, so the form is stored for that time. */
import * as v from 'valibot';
import { ITEM_DRAFT_KEY } from '../db/locations';
import { runCleanup } from '../db/runCleanup';
import { batchEntrySchema } from '../domain/batchEntries';
import { itemFormSchema } from '../domain/itemForm';
import type { ItemPhoto } from '../domain/records';
import type { AppServices } from '../services/AppServices';
import { deleteDraftFiles, deleteTemporaryFiles } from './draftFiles';
import { enqueuePhotoJob } from './photoQueue';

const itemDraftSchema = v.variant('screen', [
  v.object({ screen: v.literal('ItemEditor'), form: itemFormSchema }),
  v.object({
    screen: v.literal('BatchImport'),
    categoryId: v.string(),
    entries: v.array(batchEntrySchema),
  }),
]);

const storedDraftSchema = v.pipe(v.string(), v.parseJson(), itemDraftSchema);

export type ItemDraft = v.InferOutput<typeof itemDraftSchema>;

type DraftServices = Pick<AppServices, 'storage' | 'files' | 'photoPicker'>;

/** Returns null when no draft is stored or the stored text is not a valid draft. */
async function readDraft({ storage }: DraftServices): Promise<ItemDraft | null> {
  const result = v.safeParse(storedDraftSchema, await storage.getItem(ITEM_DRAFT_KEY));
  return result.success ? result.output : null;
}

function listDraftPhotos(draft: ItemDraft | null): ItemPhoto[] {
  if (draft?.screen === 'BatchImport') {
    return draft.entries.map((entry) => entry.photo);
  }
  return draft ? [draft.form.photo] : [];
}

export function storeDraft({ storage }: DraftServices, draft: ItemDraft): Promise<void> {
  return storage.multiSet([[ITEM_DRAFT_KEY, JSON.stringify(draft)]]);
}

export function removeDraft({ storage }: DraftServices): Promise<void> {
  return storage.multiRemove([ITEM_DRAFT_KEY]);
}

/**
 * Deletes the files of a screen that has closed. Android also unmounts a screen behind an open
 * picker; its draft is stored then, and its files are kept for `recoverDraft`.
 */
export function discardDraftFiles(services: DraftServices, temporaryUris: string[]): Promise<void> {
  return enqueuePhotoJob(() =>
    runCleanup('delete the draft files', async () => {
      if ((await readDraft(services)) === null) {
        await deleteDraftFiles(services.files, []);
        await deleteTemporaryFiles(services.files, temporaryUris);
      }
    }),
  );
}

/** Takes the stored draft and the picker's pending result, and deletes every other draft file. */
export function recoverDraft(
  services: DraftServices,
): Promise<{ draft: ItemDraft; pendingUris: string[] } | null> {
  return enqueuePhotoJob(async () => {
    const draft = await readDraft(services);
    await deleteDraftFiles(services.files, listDraftPhotos(draft));
    if (draft === null) {
      return null;
    }
    // The typed text is worth restoring even when the picker cannot deliver its photo.
    const pendingUris = await services.photoPicker.takePendingUris().catch(() => []);
    await removeDraft(services);
    return { draft, pendingUris };
  });
}
