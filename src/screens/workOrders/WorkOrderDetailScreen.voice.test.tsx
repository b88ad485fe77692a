import { act, fireEvent, screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { AppState } from 'react-native';

import { OPERATOR } from '../../../dev/factories/organisation';
import { mockMedia } from '../../../dev/jest/mediaMocks';
import { openWorkOrder } from '../../../dev/jest/openWorkOrder';
import { flushPromises, pressControl, renderApp } from '../../../dev/jest/renderApp';

jest.useFakeTimers();

const SAVED_NOTE = { type: 'attachment.add', payload: { kind: 'voice', durationSec: 42 } };

async function waitForRecordedSpeech() {
  mockMedia.recorder.status.durationMillis = 42_000;
  await screen.findByText('0:42 / 5:00');
}

async function startRecordingByTap() {
  const { server } = await openWorkOrder();
  await pressControl('Record voice note');
  await waitForRecordedSpeech();
  return server;
}

it.each([
  ['saves the note on release', 10, [SAVED_NOTE]],
  ['cancels the note after a slide upwards', 200, []],
])('holding the button %s', async (_name, slideDistance, expectedMutations) => {
  const { server } = await openWorkOrder();
  const button = await screen.findByRole('button', { name: 'Record voice note' });
  fireEvent(button, 'pressIn', { nativeEvent: { pageY: 700 } });
  fireEvent(button, 'longPress');
  await waitForRecordedSpeech();

  fireEvent(button, 'pressMove', { nativeEvent: { pageY: 700 - slideDistance } });
  fireEvent(button, 'pressOut');
  await flushPromises();

  expect(server.appliedMutations).toMatchObject(expectedMutations);
});

it('releases the microphone and saves nothing on Cancel', async () => {
  const server = await startRecordingByTap();

  await pressControl('Cancel recording');

  expect(mockMedia.recorder.status.isRecording).toBe(false);
  expect(server.appliedMutations).toEqual([]);
});

it.each([
  ['a second tap', () => pressControl('Stop recording voice note')],
  ['five minutes', () => Object.assign(mockMedia.recorder.status, { durationMillis: 300_000 })],
  ['an interruption', () => Object.assign(mockMedia.recorder.status, { isRecording: false })],
  ['leaving the screen', () => pressControl('Back')],
  [
    'leaving the app',
    () =>
      act(async () =>
        jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('background')),
      ),
  ],
])('saves the recording after %s', async (_name, endRecording) => {
  const server = await startRecordingByTap();

  await endRecording();

  await screen.findByText('Voice note saved');
  expect(server.appliedMutations).toMatchObject([SAVED_NOTE]);
});

it('saves a recording at the next launch after the app was killed', async () => {
  const { services } = await openWorkOrder();
  await pressControl('Record voice note');
  const storedValues = new Map(services.storage.values);

  const { server } = await renderApp({ member: OPERATOR, storedValues });

  await screen.findByText(/^Your interrupted voice note was saved/);
  expect(server.appliedMutations).toMatchObject([SAVED_NOTE]);
});

it('does not start recording while storage is full', async () => {
  const { services } = await openWorkOrder();
  services.storage.isFull = true;

  await pressControl('Record voice note');

  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  expect(mockMedia.recorder.status.isRecording).toBe(false);
});

it('keeps a recording that full storage refused until there is space', async () => {
  const { server, services } = await openWorkOrder();
  await pressControl('Record voice note');
  await waitForRecordedSpeech();
  services.storage.isFull = true;
  await pressControl('Save recording');
  services.storage.isFull = false;

  await pressControl(/^A voice note is not saved yet/);

  await screen.findByText('Voice note saved');
  expect(server.appliedMutations).toMatchObject([SAVED_NOTE]);
});

it('disables recording once the user refuses the prompt', async () => {
  mockMedia.microphoneStatus = 'undetermined';
  await openWorkOrder();

  await pressControl('Record voice note');

  expect(screen.getByRole('button', { name: 'Record voice note' })).toBeDisabled();
});

it('links to settings when the microphone is denied', async () => {
  mockMedia.microphoneStatus = 'denied';
  await openWorkOrder();

  await pressControl(/^Voice notes need the microphone/);

  expect(openSettings).toHaveBeenCalled();
});

describe('an unsent note', () => {
  beforeEach(async () => {
    await startRecordingByTap();
    await pressControl('Save recording');
  });

  it('plays from its durable copy', async () => {
    await pressControl('Play voice note 1');

    expect(mockMedia.player.replace).toHaveBeenCalledWith({ uri: expect.stringMatching(/document.*\.m4a$/) });
    expect(mockMedia.player.play).toHaveBeenCalled();
  });

  it('pauses', async () => {
    mockMedia.playerStatus.playing = true;
    await pressControl('Play voice note 1');

    await pressControl('Pause voice note 1');

    expect(mockMedia.player.pause).toHaveBeenCalled();
  });

  it('seeks to the tapped position', async () => {
    const slider = screen.getByRole('slider');
    fireEvent(slider, 'layout', { nativeEvent: { layout: { width: 200 } } });

    fireEvent(slider, 'responderRelease', { nativeEvent: { locationX: 100 } });
    await flushPromises();

    expect(mockMedia.player.seekTo).toHaveBeenCalledWith(21);
  });
});
