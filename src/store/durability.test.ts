import * as fc from 'fast-check';
import { buildOutfit, context, generateId, PROPERTY_OPTIONS } from '../../test/builders';
import { buildFullWardrobe, buildPhotoFiles } from '../../test/fullWardrobe';
import {
  createDevice,
  injectFailure,
  launchStore,
  readPhotoFiles,
  setUpStoreTests,
  waitForSnapshot,
} from '../../test/launchStore';
import { changeArbitrary, expectInvariants, getChange } from '../../test/randomChanges';
import { collectPhotoPaths } from '../db/photoFiles';
import type { AppData } from '../domain/appData';

setUpStoreTests();

/** A 'kill' that is not followed by a relaunch is a disk that stays full during the rollback. */
const failureArbitrary = fc.record({
  index: fc.nat(14),
  mode: fc.constantFrom('once' as const, 'kill' as const),
});

const stepArbitrary = fc.record({
  change: changeArbitrary,
  failure: fc.option(failureArbitrary, { freq: 2 }),
  next: fc.constantFrom('continue', 'continue', 'snapshot', 'relaunch', 'failedRelaunch'),
  launchFailure: failureArbitrary,
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function runSteps(initialData: AppData, steps: Step[]): Promise<void> {
  const device = await createDevice(initialData, buildPhotoFiles(initialData));
  let getState = await launchStore(device);
  let acknowledged = initialData;

  for (const { change, failure, next, launchFailure } of steps) {
    const input = { ...change.input, newId: generateId(), photoUri: `photos/${generateId()}.jpg` };
    const changed = getChange(change.changeName)(acknowledged, input, context);
    device.files.contents.set(input.photoUri, Uint8Array.of(1));

    const endFailure = failure && injectFailure(device, failure.index, failure.mode);
    const { ok } = await getState().commit(() => changed);
    const hasFailed = endFailure?.() ?? false;
    expect(ok || hasFailed).toBe(true);
    acknowledged = ok ? changed : acknowledged;

    if (next === 'snapshot') {
      await waitForSnapshot();
    }
    if (next === 'failedRelaunch') {
      const endLaunchFailure = injectFailure(device, launchFailure.index * 2, launchFailure.mode);
      await launchStore(device);
      endLaunchFailure();
    }
    if (next === 'relaunch' || next === 'failedRelaunch') {
      getState = await launchStore(device);
    }
    expect(getState().data).toEqual(acknowledged);
    expect(getState().recoveryNotice).toBeNull();
    acknowledged = getState().data;
    expectInvariants(acknowledged);
  }

  expect((await launchStore(device))().data).toEqual(acknowledged);
  expect(new Set(Object.keys(readPhotoFiles(device)))).toEqual(
    collectPhotoPaths(acknowledged.items),
  );
}

const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 40, size: 'max' });

it('keeps exactly the acknowledged changes through write failures and relaunches', () =>
  fc.assert(
    fc.asyncProperty(stepsArbitrary, (steps) => runSteps(buildFullWardrobe(), steps)),
    PROPERTY_OPTIONS,
  ));

it('keeps them when a collection is large enough to be chunked', () => {
  const data = buildFullWardrobe();
  const outfits = Array.from({ length: 300 }, () =>
    buildOutfit({ itemIds: ['tee', 'scarf'], occasionId: 'work', notes: '🧣'.repeat(1000) }),
  );
  return fc.assert(
    fc.asyncProperty(stepsArbitrary, (steps) =>
      runSteps({ ...data, outfits: [...data.outfits, ...outfits] }, steps),
    ),
    { ...PROPERTY_OPTIONS, numRuns: 10 },
  );
});
