import {
  AndroidImportance,
  getPermissionsAsync,
  requestPermissionsAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { translate } from './strings';

export const readPermission = async (): Promise<'granted' | 'denied' | 'undetermined'> =>
  (await getPermissionsAsync()).status;

export async function askPermission() {
  // Android shows its question only once the app has a channel.
  if (Platform.OS === 'android')
    await setNotificationChannelAsync('default', {
      name: translate('notifications'),
      importance: AndroidImportance.HIGH,
    });
  // Android 13 reports "denied" before it has ever asked, so the status cannot decide this.
  const { granted, canAskAgain } = await getPermissionsAsync();
  if (!granted && canAskAgain) await requestPermissionsAsync();
}
