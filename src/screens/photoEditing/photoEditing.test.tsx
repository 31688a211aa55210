import { act, fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import type { ComponentProps, ReactElement } from 'react';
import { BackHandler } from 'react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { ThemeProvider } from 'styled-components/native';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { drawPhoto, getLabelAt, SHIRT } from '../../../test/generatedImages';
import { PortalHost } from '../../components/overlays/Portal';
import { NO_EDIT } from '../../domain/imaging/cropEdit';
import { createFeedbackStore } from '../../hooks/feedbackStore';
import { AppEnvironmentContext } from '../../hooks/useServices';
import { createAppStore } from '../../store/createAppStore';
import { createTheme } from '../../theme/theme';
import { DialogHost } from '../shared/feedbackHosts';
import { CropView } from './CropView';
import { TouchUpView } from './TouchUpView';

type Fractions = [x: number, y: number];

const PHOTO_URI = 'file:///photo.jpg';
const PHOTO_SIZE = { width: 300, height: 400 };
const STAGE_MARGIN = 22;
const SEGMENTATION_TIMEOUT_MS = 30_000;

const onDone = jest.fn();
const onCancel = jest.fn();
const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.useRealTimers());

async function renderTool(tool: ReactElement) {
  const services = createFakeServices();
  const environment = {
    services,
    store: createAppStore(services),
    feedback: createFeedbackStore(),
  };
  await render(
    <AppEnvironmentContext value={environment}>
      <GestureHandlerRootView>
        <ThemeProvider theme={createTheme('cedar', 'light')}>
          <PortalHost>
            {tool}
            <DialogHost />
          </PortalHost>
        </ThemeProvider>
      </GestureHandlerRootView>
    </AppEnvironmentContext>,
  );
  const layout = { width: PHOTO_SIZE.width + 2 * STAGE_MARGIN, height: 600 };
  await fireEvent(screen.getByTestId('photo-stage'), 'layout', { nativeEvent: { layout } });
}

function getButton(name: string) {
  return screen.getByRole('button', { name });
}

function press(name: string, role = 'button') {
  return userEvent.press(screen.getByRole(role, { name }));
}

function performAction(label: string | RegExp, actionName: string) {
  return fireEvent(screen.getByLabelText(label), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

async function performGesture(
  testId: string,
  from: Fractions,
  to = from,
  endState: State = State.END,
) {
  const [start, end] = [from, to].map(([x, y]) => ({
    x: STAGE_MARGIN + x * PHOTO_SIZE.width,
    y: STAGE_MARGIN + y * PHOTO_SIZE.height,
  }));
  await act(async () =>
    fireGestureHandler(getByGestureTestId(testId), [
      { state: State.BEGAN, ...start },
      { state: State.ACTIVE, ...start },
      { state: State.ACTIVE, ...end },
      { state: endState, ...end },
    ]),
  );
}

describe('crop and rotate', () => {
  const HALF_CROP = { x: 0, y: 0, width: 0.5, height: 0.5 };

  function renderCropView(props: Partial<ComponentProps<typeof CropView>> = {}) {
    return renderTool(
      <CropView
        photoUri={PHOTO_URI}
        aspectRatio={0.75}
        onDone={onDone}
        onCancel={onCancel}
        {...props}
      />,
    );
  }

  it('crops when a corner is dragged', async () => {
    await renderCropView();

    await performGesture('crop-pan', [1, 1], [0.5, 0.5]);
    await press('Done');

    expect(onDone).toHaveBeenCalledWith({ rotation: 0, crop: HALF_CROP });
  });

  it('moves the rectangle when its middle is dragged', async () => {
    await renderCropView({ initialEdit: { rotation: 0, crop: HALF_CROP } });

    await performGesture('crop-pan', [0.25, 0.25], [0.5, 0.25]);
    await press('Done');

    expect(onDone).toHaveBeenCalledWith({ rotation: 0, crop: { ...HALF_CROP, x: 0.25 } });
  });

  it('moves a corner through an accessibility action', async () => {
    await renderCropView();

    await performAction('Top left corner', 'Move right');

    expect(screen.getByLabelText('Crop area, 5 to 100% across, 0 to 100% down')).toBeOnTheScreen();
  });

  it('moves the rectangle through an accessibility action', async () => {
    await renderCropView({ initialEdit: { rotation: 0, crop: HALF_CROP } });

    await performAction(/^Crop area/, 'Move down');

    expect(screen.getByLabelText('Crop area, 0 to 50% across, 5 to 55% down')).toBeOnTheScreen();
  });

  it('rotates the crop with the photo', async () => {
    await renderCropView({ initialEdit: { rotation: 0, crop: HALF_CROP } });

    await press('Rotate');
    await press('Done');

    expect(onDone).toHaveBeenCalledWith({ rotation: 90, crop: { ...HALF_CROP, x: 0.5 } });
  });

  it('resets to the whole upright photo', async () => {
    await renderCropView({ initialEdit: { rotation: 180, crop: HALF_CROP } });

    await press('Reset');
    await press('Done');

    expect(onDone).toHaveBeenCalledWith(NO_EDIT);
  });

  it('closes on hardware back when nothing has changed', async () => {
    await renderCropView();

    await act(async () => addBackListener.mock.lastCall![1]());

    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  it('stays open when the user chooses to keep editing', async () => {
    await renderCropView();
    await press('Rotate');

    await press('Cancel');
    await press('Keep editing');

    expect(onCancel).not.toHaveBeenCalled();
  });
});

describe('touch up', () => {
  const workingImage = drawPhoto(SHIRT);

  function renderTouchUpView(props: Partial<ComponentProps<typeof TouchUpView>> = {}) {
    return renderTool(
      <TouchUpView
        photoUri={PHOTO_URI}
        workingImage={workingImage}
        onDone={onDone}
        onCancel={onCancel}
        {...props}
      />,
    );
  }

  function waitForSegmentation() {
    return waitFor(() => expect(screen.queryByText('Finding the edges…')).toBeNull(), {
      timeout: SEGMENTATION_TIMEOUT_MS,
    });
  }

  async function finishTouchUp() {
    await waitForSegmentation();
    await press('Done');
    const [strokes, mask] = onDone.mock.lastCall;
    return { strokes, mask };
  }

  it('removes what a drag paints', async () => {
    await renderTouchUpView();

    await performGesture('brush-pan', [0.35, 0.75], [0.65, 0.75]);

    expect(getLabelAt((await finishTouchUp()).mask, 0.5, 0.75)).toBe(0);
  });

  it('keeps the spot that is tapped with the keep brush', async () => {
    await renderTouchUpView();

    await press('Keep', 'radio');
    await performGesture('brush-tap', [0.8, 0.7]);

    expect(getLabelAt((await finishTouchUp()).mask, 0.8, 0.7)).toBe(1);
  });

  it('paints through an accessibility action', async () => {
    await renderTouchUpView();

    await performAction('Photo with the cut-out outlined', 'centre');

    expect(getLabelAt((await finishTouchUp()).mask, 0.5, 0.5)).toBe(0);
  });

  it('paints with the chosen brush size', async () => {
    await renderTouchUpView();

    await press('Medium brush');
    await performGesture('brush-tap', [0.1, 0.9]);

    expect((await finishTouchUp()).strokes).toMatchObject([{ radius: 0.05 }]);
  });

  it('ignores a drag that the system cancels', async () => {
    await renderTouchUpView();

    await performGesture('brush-pan', [0.35, 0.75], [0.65, 0.75], State.CANCELLED);

    expect((await finishTouchUp()).strokes).toEqual([]);
  });

  it('restores the garment on undo', async () => {
    await renderTouchUpView();
    await performGesture('brush-tap', [0.5, 0.5]);
    await waitForSegmentation();

    await press('Undo');

    expect(getLabelAt((await finishTouchUp()).mask, 0.5, 0.5)).toBe(1);
  });

  it('disables Done until the mask reflects the last stroke', async () => {
    await renderTouchUpView();
    await waitForSegmentation();
    jest.useFakeTimers();

    await performAction('Photo with the cut-out outlined', 'centre');

    expect(getButton('Done')).toBeDisabled();
  });

  it('disables Done and says what to do when nothing is kept', async () => {
    await renderTouchUpView({
      initialStrokes: [{ mode: 'remove', points: [{ x: 0.5, y: 0.5 }], radius: 1 }],
    });

    await waitForSegmentation();

    expect(screen.getByText(/^Nothing is kept/)).toBeOnTheScreen();
    expect(getButton('Done')).toBeDisabled();
  });

  it('reports a segmentation that fails', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    await renderTouchUpView({ workingImage: { ...workingImage, width: 1000 } });

    expect(await screen.findByText(/^That didn't work/)).toBeOnTheScreen();
    warn.mockRestore();
  });

  it('closes after the user discards the strokes', async () => {
    await renderTouchUpView();
    await performGesture('brush-tap', [0.5, 0.5]);
    await waitForSegmentation();

    await press('Cancel');
    await press('Discard');

    expect(onCancel).toHaveBeenCalledTimes(1);
  });
});
