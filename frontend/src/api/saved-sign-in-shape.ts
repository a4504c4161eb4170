import type { Identity } from '@pabal/contract/sessions';

export const IDENTITY_KEY = 'pabal:identity';

export interface Tokens {
  accessToken?: string;
  refreshToken?: string;
}

export type SignIn = Identity & Tokens;

export interface SignInStore {
  /** Every sign-in request passes this on, to say where the refresh token goes. */
  useCookie: boolean;
  read(): Promise<SignIn | undefined> | SignIn | undefined;
  write(signIn: SignIn): Promise<void> | void;
  clear(): Promise<void> | void;
}
