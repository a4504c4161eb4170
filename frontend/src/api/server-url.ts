import Constants from 'expo-constants';

const configured: unknown = Constants.expoConfig?.extra?.serverUrl;

export const serverUrl =
  typeof configured === 'string' ? configured.replace(/\/$/, '') : (globalThis.location?.origin ?? '');
export const apiUrl = `${serverUrl}/api`;
