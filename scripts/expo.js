// Runs the Expo CLI in the current folder, without an account, telemetry or any request to Expo's servers.
import { availableParallelism } from 'node:os';

Object.assign(process.env, {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
});
// By itself, Metro gives a machine with two cores one worker.
if (process.argv[2] === 'export')
  process.argv.push('--max-workers', String(Math.min(4, availableParallelism())));
await import('expo/bin/cli');
