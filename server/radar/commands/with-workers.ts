import { createWorkers, type Workers } from '../workers';

/** Any failure becomes one line that starts with `failure`. */
export async function withWorkers<Result>(
  failure: string,
  work: (workers: Workers) => Promise<Result>,
): Promise<Result> {
  const workers = createWorkers();
  try {
    return await work(workers);
  } catch (error) {
    const { reasonOf } = await import('../sources/source');
    throw new Error(`${failure}: ${reasonOf(error)}.`);
  } finally {
    await workers.close();
  }
}
