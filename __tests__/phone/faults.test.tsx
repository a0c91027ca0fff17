import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { UserFacingError } from '@/services/errors';
import { InMemoryRepository } from '@/test/support/in-memory-repository';
import { getControl, pressControls, renderApp } from '@/test/support/render-app';

const JOB = ['Jobs', 'Supply line'];

describe('a database that cannot be opened', () => {
  const failFirstOpen = ({ openRepository }) =>
    openRepository.mockRejectedValueOnce(new UserFacingError('Update the app to open them.'));

  test('gets a screen that says why', async () => {
    await renderApp(failFirstOpen);
    expect(
      screen.getByText('Nothing has been deleted or changed. Update the app to open them.'),
    ).toBeOnTheScreen();
  });

  test('can be tried again', async () => {
    await renderApp(failFirstOpen);
    await pressControls('Try again');
    expect(screen.getByRole('heading', { name: 'Calculator' })).toBeOnTheScreen();
  });
});

test('a screen that throws offers a way back', async () => {
  const { repository } = await renderApp();
  await repository.applyChanges([
    { type: 'update', table: 'photos', id: 'photo0', values: { takenAt: 'not a timestamp' } },
  ]);
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  await pressControls(...JOB, 'Photos');
  consoleError.mockRestore();
  expect(screen.getByText('This screen can’t be shown')).toBeOnTheScreen();

  await pressControls('Back');
  expect(screen.getByRole('heading', { name: 'Supply line' })).toBeOnTheScreen();
});

test('a job that fails to load can be tried again', async () => {
  const { repository } = await renderApp();
  jest.spyOn(repository, 'readJobRecords').mockRejectedValueOnce(new Error('disk I/O error'));
  await pressControls(...JOB, 'Try again');
  expect(screen.getByRole('heading', { name: 'Supply line' })).toBeOnTheScreen();
});

test('a reading is saved at once when the app goes to the background', async () => {
  const { repository } = await renderApp();
  await pressControls(...JOB, 'Visit 2', 'Kitchen');
  fireEvent.changeText(getControl('North wall, reading'), '11');
  await act(async () => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener('background');
    await jest.advanceTimersByTimeAsync(0);
  });
  expect((await repository.readJobRecords('job')).moistureReadings[1].value).toBe(11);
});

test('a photo taken while the app was killed is offered at launch and saved to its room', async () => {
  const { repository } = await renderApp((adapters) => {
    adapters.photoPicker.recoverImage.mockResolvedValue({ uri: 'file:///cache/pending.jpg', takenAt: null });
    jest
      .spyOn(InMemoryRepository.prototype, 'readPendingCapture')
      .mockResolvedValueOnce({ id: 'latest', jobId: 'job', visitId: 'visit0', roomId: 'room0' });
  });
  await pressControls('Save photo');
  expect((await repository.readJobRecords('job')).photos.at(-1)).toMatchObject({
    visitId: 'visit0',
    roomId: 'room0',
  });
});

test('a denied library gets the explanation and Open Settings', async () => {
  const { photoPicker } = await renderApp();
  photoPicker.pickImage.mockResolvedValue({ status: 'denied' });
  await pressControls(...JOB, 'Visit 2', 'Photo$', 'Choose from library', 'Open Settings');
  expect(screen.getByText(/permission to open your photos/)).toBeOnTheScreen();
  expect(photoPicker.openSystemSettings).toHaveBeenCalledTimes(1);
});
