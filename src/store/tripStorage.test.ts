import { createBackupFile, restoreFile } from '../../test/backups';
import { buildData, buildTrip, context } from '../../test/builders';
import { createDevice, launchStore, setUpStoreTests } from '../../test/launchStore';
import { buildGarments } from '../../test/wardrobeModel';
import { addPairingRule } from '../domain/ideas/pairingRules';
import { packTrip } from '../domain/trips/packing';

setUpStoreTests();

const trip = buildTrip({
  extraItemIds: ['tops-3'],
  packedItemIds: ['tops-3'],
  extras: [{ id: 'charger', text: 'Charger', isPacked: true }],
});
const items = [...buildGarments('tops', 3), ...buildGarments('bottoms', 2)];
const packedData = packTrip(buildData({ items, trips: [trip] }), trip.id, 'fewest', context);
const data = addPairingRule(packedData, { id: 'rule', itemIds: ['tops-1', 'bottoms-1'] }, context);

it('restores trips, their days and pairing rules from a backup', async () => {
  const file = await createBackupFile(data);
  const device = await createDevice();
  await restoreFile(device, await launchStore(device), file);

  const getState = await launchStore(device);

  const { trips, wears, pairingRules } = data;
  expect(wears).toHaveLength(7);
  expect(getState().data).toMatchObject({ trips, wears, pairingRules });
});

it('erases trips, their days and pairing rules', async () => {
  const device = await createDevice(data);
  await (await launchStore(device))().eraseAll();

  const getState = await launchStore(device);

  expect(getState().data).toMatchObject({ trips: [], wears: [], pairingRules: [] });
});
