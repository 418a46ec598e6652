import { SetupError } from '../../settings';
import { reasonOf } from '../sources/source';
import { createWorkers, type Workers } from '../workers';

export async function withWorkers<Result>(
  failure: string,
  work: (workers: Workers) => Promise<Result>,
): Promise<Result> {
  const workers = createWorkers();
  try {
    return await work(workers);
  } catch (error) {
    throw error instanceof SetupError ? error : new SetupError(`${failure}: ${reasonOf(error)}.`);
  } finally {
    await workers.close();
  }
}
