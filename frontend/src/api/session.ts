import { sessionsApi, type Identity, type Session } from '@pabal/contract/sessions';
import { createContext, use } from 'react';
import { observable, useObservable } from '@/src/utils/observable';
import { hasStatus } from './api-error';
import { clearMemberStorage } from './member-storage';
import { savedSignIn } from './saved-sign-in';
import type { SignIn } from './saved-sign-in-shape';
import { send } from './transport';

const RESTORE_PATIENCE_MS = 3000;

export const signIn = observable<SignIn | undefined>(undefined);

export const currentMemberId = () => signIn.get()?.member.id;

/** The organization that the user has just been found to be removed from. */
export const leftOrg = observable<Identity['org']>(null);

/** Whoever is signed in, if anyone. For screens that are open to everybody. */
export const useSignIn = (): Identity | undefined => useObservable(signIn);

export const IdentityContext = createContext<Identity | undefined>(undefined);

/** The member and organization, on screens behind sign-in. */
export function useIdentity() {
  const identity = use(IdentityContext);
  if (!identity) throw new Error('useIdentity needs a signed-in screen');
  return identity;
}

/** Takes on the answer of any sign-in request. */
export async function adoptSession(session: Session) {
  await savedSignIn.write(session);
  signIn.set(session);
}

/** Drafts and queued sends stay, for the member's return. */
async function forgetSignIn() {
  signIn.set(undefined);
  await savedSignIn.clear();
}

let refreshing: Promise<void> | undefined;

const sessionAs = (memberId?: string) =>
  send(sessionsApi.refresh, { memberId, refreshToken: signIn.get()?.refreshToken });

/** Someone who was removed from a company goes on as another of their own members, never as another user. */
async function renewedSession({ member }: Identity) {
  try {
    return await sessionAs(member.id);
  } catch (error) {
    const other = hasStatus(error, 401) && (await sessionAs());
    if (!other || other.member.userId !== member.userId) throw error;
    return other;
  }
}

async function renew(old: SignIn) {
  // A late answer must not undo a sign-out, a new sign-in or a switch of company.
  const isCurrent = () => signIn.get() === old;
  try {
    const session = await renewedSession(old);
    if (!isCurrent()) return;
    await adoptSession(session);
    if (session.member.id !== old.member.id) leftOrg.set(old.org);
  } catch (error) {
    if (hasStatus(error, 401) && isCurrent()) await forgetSignIn();
    throw error;
  }
}

/** Gets a new access token. Callers at the same moment share one request. */
export async function refreshSession() {
  const old = signIn.get();
  if (old) await (refreshing ??= renew(old).finally(() => (refreshing = undefined)));
}

export async function switchMember(memberId: string) {
  await refreshing;
  await adoptSession(await sessionAs(memberId));
}

/** At start. When the server is slow or out of reach, the app opens on what it has stored. */
export async function restoreSession() {
  signIn.set(await savedSignIn.read());
  if (!signIn.get()) return;
  await new Promise<void>((resolve) => {
    const patience = setTimeout(resolve, RESTORE_PATIENCE_MS);
    void refreshSession()
      .then(resolve, () => resolve())
      .finally(() => clearTimeout(patience));
  });
}

const cleanups = new Set<() => unknown>([clearMemberStorage]);

/** For a module that keeps users' data outside `memberKey` storage. */
export const onSignOut = (cleanup: () => unknown) => void cleanups.add(cleanup);

async function forgetEverything() {
  await forgetSignIn();
  await Promise.all([...cleanups].map((cleanup) => cleanup()));
}

// The server cannot tell a tab whose socket is down, or one that signed in by itself.
const otherTabs = savedSignIn.useCookie ? new BroadcastChannel('pabal:sign-out') : undefined;
otherTabs?.addEventListener('message', () => void forgetEverything());

export async function signOut() {
  await refreshing?.catch(() => {});
  await send(sessionsApi.logout, { refreshToken: signIn.get()?.refreshToken }).catch((error: unknown) => {
    // A phone can destroy its token offline. Only the server can clear a browser's cookie.
    if (savedSignIn.useCookie) throw error;
  });
  otherTabs?.postMessage(null);
  await forgetEverything();
}
