import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/app/app';

import { createFakeAdapters, storeJob } from './fake-adapters';
import { InMemoryRepository } from './in-memory-repository';
import { buildJob } from './job-builder';

export const SMALL_JOB = buildJob({
  outside: [
    [88, 62],
    [84, 70],
  ],
  rooms: [
    {
      name: 'Kitchen',
      affected: [
        [78, 74],
        [86, 45],
      ],
      outlet: [
        [98, 24],
        [102, 16],
      ],
    },
  ],
  points: [{ label: 'North wall', values: [30, 20] }],
  photos: [{ visitId: 'visit1', roomId: 'room0' }],
});

/** Runs pending promises, then the timers that they start: transitions, autosave and announcements. */
export async function flushAsyncWork() {
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

/** Renders the whole app over `SMALL_JOB`. `configureAdapters` can change the mocks before launch. */
export async function renderApp(configureAdapters = (_adapters) => {}) {
  jest.useFakeTimers();
  const repository = new InMemoryRepository();
  await storeJob(repository, SMALL_JOB);
  const adapters = createFakeAdapters(repository);
  configureAdapters(adapters);
  render(<App adapters={adapters} />);
  await flushAsyncWork();
  return { repository, ...adapters };
}

export function getControl(nameStart: string) {
  return screen.getAllByLabelText(new RegExp(`^${nameStart}`)).at(-1);
}

export async function pressControls(...nameStarts: string[]) {
  for (const nameStart of nameStarts) {
    fireEvent.press(getControl(nameStart));
    await flushAsyncWork();
  }
}

export async function typeText(nameStart: string, text: string) {
  fireEvent.changeText(getControl(nameStart), text);
  await flushAsyncWork();
}
