import type { Identity } from '@pabal/contract/sessions';
import { IDENTITY_KEY, type SignInStore } from './saved-sign-in-shape';

// Each tab keeps its own member, and a new tab starts as the last one used. No token is stored here.
const places = [sessionStorage, localStorage];

export const savedSignIn: SignInStore = {
  useCookie: true,
  read() {
    const identity = places.map((place) => place.getItem(IDENTITY_KEY)).find(Boolean);
    return identity ? (JSON.parse(identity) as Identity) : undefined;
  },
  write: ({ member, org }) =>
    places.forEach((place) => place.setItem(IDENTITY_KEY, JSON.stringify({ member, org }))),
  clear: () => places.forEach((place) => place.removeItem(IDENTITY_KEY)),
};
