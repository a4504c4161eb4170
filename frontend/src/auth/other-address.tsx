import { useSignIn } from '@/src/api/session';
import { Button } from '@/src/components/button';
import { attempt } from '@/src/components/overlays/toasts';
import { Banner } from '@/src/components/states';
import { useRefresh } from '@/src/hooks/use-action';
import { signOutSafely } from './sign-in-and-out';
import { useStrings } from './strings';

/** For someone who opens a mailed link while signed in under another address. */
export function OtherAddress() {
  const t = useStrings();
  const refresh = useRefresh();
  const address = useSignIn()?.member.email;
  if (!address) return null;
  return (
    <>
      <Banner text={t('otherAddress', { address })} />
      <Button label={t('switchAccount')} onPress={() => attempt(() => signOutSafely().then(refresh))} />
    </>
  );
}
