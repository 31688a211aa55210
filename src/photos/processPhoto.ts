import type { ColourName } from '../domain/colours';
import type { ItemPhoto } from '../domain/records';
import { analysePhoto, createCutout } from './cutout';
import type { PipelineServices } from './draftFiles';
import { importPhoto } from './importPhoto';

/** Imports the image at `sourceUri` into `drafts/`, cuts it out and ranks its colours, best first. */
export async function processPhoto(
  services: PipelineServices,
  sourceUri: string,
  signal?: AbortSignal,
): Promise<{ photo: ItemPhoto; colours: ColourName[] }> {
  const photo = await importPhoto(services, sourceUri);
  const { mask, colours } = await analysePhoto(services, photo.photoUri, signal);
  const cutout = await createCutout(services, photo.photoUri, mask, signal);
  return { photo: { ...photo, cutout }, colours };
}
