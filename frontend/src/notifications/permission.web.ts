// Safari on a phone has no notifications outside an installed site.
const isSupported = 'Notification' in window;

const states = { granted: 'granted', denied: 'denied', default: 'undetermined' } as const;

export const readPermission = () =>
  Promise.resolve(isSupported ? states[Notification.permission] : 'unsupported');

export async function askPermission() {
  if ((await readPermission()) === 'undetermined') await Notification.requestPermission();
}
