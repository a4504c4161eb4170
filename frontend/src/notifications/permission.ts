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

/** Asks only someone who has not answered yet. */
export async function askPermission() {
  // Android shows its question only once the app has a channel.
  if (Platform.OS === 'android')
    await setNotificationChannelAsync('default', {
      name: translate('notifications'),
      importance: AndroidImportance.HIGH,
    });
  if ((await readPermission()) === 'undetermined') await requestPermissionsAsync();
}
