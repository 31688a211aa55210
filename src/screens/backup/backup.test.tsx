import { screen, waitFor } from '@testing-library/react-native';
import { buildJobOptions, getSavedFile } from '../../../test/backups';
import { buildData, buildItem } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { buildFullWardrobe } from '../../../test/fullWardrobe';
import { renderApp } from '../../../test/renderApp';
import { createAppStore } from '../../store/createAppStore';

const JOB_TIMEOUT = { timeout: 60_000 };

const wardrobe = buildFullWardrobe();
const oneCoat = buildData({ items: [buildItem({ name: 'Coat' })] });
const twentyNewItems = buildData({
  items: Array.from({ length: 20 }, () => buildItem({ createdAt: '2027-01-05T12:00:00.000Z' })),
});

let backupFile: Uint8Array;
beforeAll(async () => {
  const services = createFakeServices();
  const { getState } = createAppStore(services);
  await getState().load();
  await getState().commit(() => wardrobe);
  await getState().backUp(buildJobOptions());
  backupFile = getSavedFile(services);
});

async function renderSettings(data = wardrobe) {
  const app = await renderApp({ data });
  await app.openTab('Settings');
  return app;
}

function findText(text: string | RegExp) {
  return screen.findByText(text, {}, JOB_TIMEOUT);
}

describe('Back up', () => {
  async function backUpCoat() {
    const app = await renderSettings(oneCoat);
    await app.press('Back up');
    await findText('Backup saved');
    await app.press('OK');
    return app;
  }

  it('saves a file that is named after the date', async () => {
    const { documents } = await backUpCoat();

    expect([...documents.savedFiles.keys()]).toEqual(['cedar-backup-2027-01-10.zip']);
  });

  it('shows the date of the last backup', async () => {
    await backUpCoat();

    expect(screen.getByText(/^Last backup: .*2027/)).toBeOnTheScreen();
  });

  it('names the items whose photo is missing', async () => {
    const { press } = await renderSettings();

    await press('Back up');

    expect(await findText(/missing for 2 items: Écharpe .*, White tee\./)).toBeOnTheScreen();
  });

  it('says why it failed', async () => {
    const { press, files } = await renderSettings();
    files.freeBytes = 0;

    await press('Back up');

    expect(await findText(/Free 1 MB on this device/)).toBeOnTheScreen();
  });

  it('can be cancelled from its progress dialog', async () => {
    const { press, files, documents } = await renderSettings();
    const photoRead = Promise.withResolvers<Uint8Array>();
    jest.spyOn(files, 'readBytes').mockReturnValue(photoRead.promise);
    await press('Back up');
    await screen.findByRole('progressbar', { name: 'Backing up' }, JOB_TIMEOUT);

    await press('Cancel');
    photoRead.resolve(Uint8Array.of(1));

    expect(await findText('No backup was saved')).toBeOnTheScreen();
    expect(documents.savedFiles.size).toBe(0);
  });
});

describe('Restore', () => {
  async function openConfirmation() {
    const app = await renderSettings(oneCoat);
    app.documents.fileToPick = backupFile;
    await app.press('Restore');
    await findText('Restore this backup?');
    return app;
  }

  it('shows the date of the backup', async () => {
    await openConfirmation();

    expect(screen.getByText(/^It was made on .*2027/)).toBeOnTheScreen();
  });

  it('shows the counts of the backup beside the current ones', async () => {
    await openConfirmation();

    expect(screen.getByLabelText('Items: 1 now, 3 in the backup')).toBeOnTheScreen();
  });

  it('replaces the wardrobe after the confirmation', async () => {
    const { press, readStored } = await openConfirmation();

    await press('Replace my wardrobe');

    await findText('Wardrobe restored');
    expect(readStored('items')).toEqual(wardrobe.items);
  });

  it('changes nothing on hardware back', async () => {
    const { pressHardwareBack, readStored } = await openConfirmation();

    await pressHardwareBack();

    await findText('Nothing was changed');
    expect(readStored('items')).toEqual(oneCoat.items);
  });

  it('names the cause of a refusal', async () => {
    const { press, documents } = await renderSettings(oneCoat);
    documents.fileToPick = backupFile.slice(0, -50);

    await press('Restore');

    expect(await findText(/The file is cut short/)).toBeOnTheScreen();
  });

  it('fills an empty Wardrobe', async () => {
    const { press, documents } = await renderApp();
    documents.fileToPick = backupFile;

    await press('Restore a backup');
    await findText('Restore this backup?');
    await press('Restore');

    await findText('Wardrobe restored');
    expect(await findText('White tee')).toBeOnTheScreen();
  });
});

describe('the reminder', () => {
  const message = "20 new items aren't in a backup yet.";

  it('goes away after a backup', async () => {
    const { press } = await renderApp({ data: twentyNewItems });

    await press('Back up now');
    await findText('Backup saved');
    await press('OK');

    expect(screen.queryByText(message)).not.toBeOnTheScreen();
  });

  it('stays dismissed after a relaunch', async () => {
    const { press, relaunch } = await renderApp({ data: twentyNewItems });
    await findText(message);

    await press('Dismiss');
    await waitFor(() => expect(screen.queryByText(message)).not.toBeOnTheScreen());
    await relaunch();

    expect(screen.queryByText(message)).not.toBeOnTheScreen();
  });
});
