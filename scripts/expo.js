// Runs the Expo CLI in the current folder, without an account, telemetry or any request to Expo's servers.
Object.assign(process.env, {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
});
await import('expo/bin/cli');
