import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';
import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';

export const PHOTO = { width: 4000, height: 3000, size: 12_000 };

const newDevice = () => ({
  keychain: new Map<string, string>(),
  /** How its owner answers the system's questions. */
  allows: { camera: true, notifications: true },
  wasAskedAboutNotifications: false,
  hasNotificationChannel: false,
  /** The system's notifications that are showing. */
  tray: [],
  tapListeners: new Set(),
});

export const device = newDevice();

export async function resetDevice() {
  Object.assign(device, newDevice());
  for (const entry of [...Paths.cache.list(), ...Paths.document.list()]) entry.delete();
  await AsyncStorage.clear();
}

export const filesIn = (folder: Directory): File[] =>
  folder.list().flatMap((entry) => (entry instanceof Directory ? filesIn(entry) : entry));

/** Pickers and the image editor leave their results in the cache, under names of their own. */
function cached(folder: string, extension: string, size: number) {
  const file = new File(Paths.cache, folder, `${randomUUID()}.${extension}`);
  file.create({ intermediates: true });
  file.write(new Uint8Array(size));
  return file.uri;
}

const permission = (granted: boolean) => ({
  granted,
  status: granted ? 'granted' : 'denied',
  canAskAgain: granted,
});

function validKey(key: string) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`SecureStore refuses the key ${key}`);
  return key;
}

export const secureStore = {
  getItemAsync: async (key: string) => device.keychain.get(validKey(key)) ?? null,
  setItemAsync: async (key: string, value: string) => void device.keychain.set(validKey(key), value),
  deleteItemAsync: async (key: string) => void device.keychain.delete(validKey(key)),
};

const picture = (fileName: string | null) => ({
  canceled: false,
  assets: [{ uri: cached('ImagePicker', 'jpg', PHOTO.size), fileName, mimeType: 'image/jpeg' }],
});

export const imagePicker = {
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
  requestCameraPermissionsAsync: async () => permission(device.allows.camera),
  launchCameraAsync: jest.fn(async () => picture(null)),
  launchImageLibraryAsync: jest.fn(async () => picture('IMG_0042.jpg')),
};

export const documentPicker = {
  getDocumentAsync: jest.fn(async () => ({
    canceled: false,
    assets: [{ uri: cached('DocumentPicker', 'pdf', 2048), name: '견적서.pdf', mimeType: 'application/pdf' }],
  })),
};

export const imageManipulator = {
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: {
    manipulate() {
      let { width } = PHOTO;
      return {
        resize: (size: { width: number }) => ({ width } = size),
        release() {},
        renderAsync: async () => ({
          width,
          height: (width * PHOTO.height) / PHOTO.width,
          // A byte for each column, so that the size of a result tells its width.
          saveAsync: async () => ({ uri: cached('ImageManipulator', 'jpg', width) }),
        }),
      };
    },
  },
};

export const notifications = {
  AndroidImportance: { HIGH: 6 },
  setNotificationChannelAsync: async () => void (device.hasNotificationChannel = true),
  getPermissionsAsync: async () =>
    device.wasAskedAboutNotifications
      ? permission(device.allows.notifications)
      : { granted: false, canAskAgain: true, status: Platform.OS === 'android' ? 'denied' : 'undetermined' },
  requestPermissionsAsync() {
    device.wasAskedAboutNotifications ||= Platform.OS === 'ios' || device.hasNotificationChannel;
    return notifications.getPermissionsAsync();
  },
  setNotificationHandler() {},
  scheduleNotificationAsync: async (request) => device.tray.push(request),
  dismissAllNotificationsAsync: async () => void (device.tray = []),
  addNotificationResponseReceivedListener(listener) {
    device.tapListeners.add(listener);
    return { remove: () => device.tapListeners.delete(listener) };
  },
};

export const tapInTray = (request) =>
  device.tapListeners.forEach((listener) => listener({ notification: { request } }));
