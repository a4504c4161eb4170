import AsyncStorage from '@react-native-async-storage/async-storage';

const PREFIX = 'pabal:member:';

/** Where the device keeps one member's cache, drafts and queue. */
export const memberKey = (memberId: string, name: string) => `${PREFIX}${memberId}:${name}`;

export const allMemberKeys = async () =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));

export const clearMemberStorage = async () => AsyncStorage.multiRemove(await allMemberKeys());
