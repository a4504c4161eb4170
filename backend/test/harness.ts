import { afterAll, afterEach } from 'vitest';
import { startPabal } from './server';

/** A server for one test file. Jobs wait until the test calls `runJobs`. */
export async function pabalForFile(options = {}) {
  const pabal = await startPabal(options);
  afterEach(pabal.clock.reset);
  afterAll(pabal.close);
  return pabal;
}
