import { useServices } from '../../../hooks/useServices';
import { removeDraft, storeDraft, type ItemDraft } from '../../../photos/itemDraft';
import type { PhotoPicker, PickResult } from '../../../services/PhotoServices';
import type { PhotoProblem } from './PhotoNotice';

export type OpenPicker = (picker: PhotoPicker) => Promise<PickResult>;

/**
 * The returned function keeps `draft` in storage while the picker is open, and resolves to the
 * picked temporary files: none after a cancellation or a problem.
 */
export function usePhotoPicker(
  onProblem: (problem: PhotoProblem) => void,
): (draft: ItemDraft, openPicker: OpenPicker) => Promise<string[]> {
  const services = useServices();

  async function readPicker(openPicker: OpenPicker): Promise<string[]> {
    try {
      const result = await openPicker(services.photoPicker);
      if (result.status === 'denied') {
        onProblem('denied');
      }
      return result.status === 'picked' ? result.uris : [];
    } catch {
      onProblem('pickerFailed');
      return [];
    }
  }

  return async (draft, openPicker) => {
    let uris: string[] = [];
    try {
      await storeDraft(services, draft);
      uris = await readPicker(openPicker);
      await removeDraft(services);
    } catch {
      onProblem('writeFailed');
    }
    return uris;
  };
}
