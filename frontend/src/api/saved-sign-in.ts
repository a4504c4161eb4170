import type { Identity } from '@pabal/contract/sessions';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { IDENTITY_KEY, type SignInStore, type Tokens } from './saved-sign-in-shape';

const TOKENS_KEY = 'pabal.tokens';

export const savedSignIn: SignInStore = {
  useCookie: false,
  async read() {
    const [identity, tokens] = await Promise.all([
      AsyncStorage.getItem(IDENTITY_KEY),
      SecureStore.getItemAsync(TOKENS_KEY),
    ]);
    return identity && tokens
      ? { ...(JSON.parse(identity) as Identity), ...(JSON.parse(tokens) as Tokens) }
      : undefined;
  },
  async write({ member, org, accessToken, refreshToken }) {
    await SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify({ accessToken, refreshToken }));
    await AsyncStorage.setItem(IDENTITY_KEY, JSON.stringify({ member, org }));
  },
  async clear() {
    await Promise.all([SecureStore.deleteItemAsync(TOKENS_KEY), AsyncStorage.removeItem(IDENTITY_KEY)]);
  },
};
