import { Mutex } from 'es-toolkit';

export type TaskQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks one at a time, in call order. A failed task does not stop later ones. */
export function createTaskQueue(): TaskQueue {
  const mutex = new Mutex();
  return async (task) => {
    await mutex.acquire();
    try {
      return await task();
    } finally {
      mutex.release();
    }
  };
}
