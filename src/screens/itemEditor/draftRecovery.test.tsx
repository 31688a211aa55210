import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { createShirtPhoto, NOT_AN_IMAGE } from '../../../test/images';
import {
  addPhoto,
  expectOnlyFiles,
  openItemWithPhoto,
  openNewItem,
  pressPhotoSource,
  submitItem,
  waitForProcessing,
} from '../../../test/itemEditor';
import { renderApp, type RenderedApp } from '../../../test/renderApp';
import { listPhotoPaths } from '../../domain/itemPhoto';

describe('a restart while the camera is open', () => {
  async function restartInCamera(app: RenderedApp, ...images: Uint8Array[]) {
    app.photoPicker.queueProcessDeath(...images);
    await pressPhotoSource(app, 'Take photo');
    await app.relaunch();
    await screen.findByLabelText('Name');
    await waitForProcessing();
  }

  it('restores the typed name and the photo that was taken', async () => {
    const app = await openNewItem();
    await app.fill('Name', 'Rugby shirt');

    await restartInCamera(app, await createShirtPhoto());

    expect(await submitItem(app)).toMatchObject({
      name: 'Rugby shirt',
      photoUri: expect.any(String),
    });
  });

  it('keeps the unsaved photo when the camera returns nothing', async () => {
    const app = await openNewItem();
    await addPhoto(app);

    await restartInCamera(app);

    const paths = listPhotoPaths(await submitItem(app));
    expect(paths.filter(app.files.hasFile)).toHaveLength(4);
  });

  it('continues to edit the same item', async () => {
    const app = await openItemWithPhoto();
    await app.fill('Name', 'Old tee');

    await restartInCamera(app);

    await submitItem(app);
    expect(app.readStored('items')).toMatchObject([{ name: 'Old tee' }, { name: 'Jeans' }]);
  });

  it('deletes draft files that no draft references at launch', async () => {
    const services = createFakeServices();
    await services.files.writeBytes('drafts/abandoned.jpg', NOT_AN_IMAGE);

    await expectOnlyFiles(await renderApp({ services }), []);
  });
});
