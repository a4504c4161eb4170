import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect } from 'react';
import { useIsOnline } from '@/src/api/connection';
import { useServices } from '@/src/api/services';
import { newId } from '@/src/utils/new-id';
import { askPermission } from './permission';
import { openSubject } from './use-open-notification';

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

  useEffect(() => void askPermission().catch(carryOn), []);
  useEffect(() => pushGateway?.onNotification((opened) => void openSubject(opened)), [pushGateway]);
  useEffect(() => {
    if (pushGateway && isOnline)
      deviceToken()
        .then((token) => pushGateway.register(token))
        .catch(carryOn);
  }, [pushGateway, isOnline]);
}
