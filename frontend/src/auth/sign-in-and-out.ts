import type { Endpoint, InputOf } from '@pabal/contract/core/endpoint';
import type { Session } from '@pabal/contract/sessions';
import type * as z from 'zod';
import { call } from '@/src/api/client';
import { savedSignIn } from '@/src/api/saved-sign-in';
import { adoptSession, signOut } from '@/src/api/session';
import { confirm } from '@/src/components/overlays/prompts';
import { uploads } from '@/src/files/upload-queue';
import { countUnsentWork } from '@/src/offline/unsent-work';
import { translate } from './strings';

/** Calls any endpoint that answers with a session, and takes that session on. */
export async function signInWith<E extends Endpoint<z.ZodType<unknown, object>, z.ZodType<Session>>>(
  endpoint: E,
  input: InputOf<E>,
  idempotencyKey?: string,
) {
  await adoptSession(
    await call(endpoint, { ...input, useCookie: savedSignIn.useCookie }, { idempotencyKey }),
  );
}

/** Asks first if unsent work would be lost. Resolves with whether it signed out. */
export async function signOutSafely() {
  const count = (await countUnsentWork()) + uploads.get().length;
  const agreed =
    count === 0 ||
    (await confirm({
      title: translate('unsentTitle'),
      text: translate('unsentText', { count }),
      action: translate('signOut'),
      danger: true,
    }));
  if (agreed) await signOut();
  return agreed;
}
