import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { useIsOnline } from '@/src/api/connection';
import { useServices } from '@/src/api/services';
import { newId } from '@/src/utils/new-id';
import { askPermission } from './permission';
import { useOpenNotification } from './use-open-notification';

const TOKEN_KEY = 'pabal:push-token';

/** Names this installation. It is our own, because asking the platform for one would bring in a vendor. */
async function deviceToken() {
  const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? newId();
  await AsyncStorage.setItem(TOKEN_KEY, token);
  return token;
}

// The bell works without push, and the next start or connection tries again.
const carryOn = () => {};

/** Asks for permission, and registers with the gateway if the entry point handed one in. */
export function usePush() {
  const { pushGateway } = useServices();
  const isOnline = useIsOnline();
  const open = useEffectEvent(useOpenNotification());

  useEffect(() => {
    // A partner who came for one file should not be asked for a permission that nothing uses.
    if (pushGateway || Platform.OS !== 'web') askPermission().catch(carryOn);
  }, [pushGateway]);
  useEffect(() => pushGateway?.onNotification((opened) => void open(opened)), [pushGateway]);
  useEffect(() => {
    if (pushGateway && isOnline)
      deviceToken()
        .then((token) => pushGateway.register(token))
        .catch(carryOn);
  }, [pushGateway, isOnline]);
}
