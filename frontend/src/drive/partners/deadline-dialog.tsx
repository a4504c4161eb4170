import { DEFAULT_TIME_ZONE } from '@pabal/contract/core/days';
import { driveApi } from '@pabal/contract/drive';
import type { Share } from '@pabal/contract/drive/shares';
import { call } from '@/src/api/client';
import { Dialog } from '@/src/components/overlays/dialog';
import { FormButtons } from '@/src/components/screens/form-screen';
import { Text } from '@/src/components/text';
import { useSchemaForm } from '@/src/hooks/use-form';
import { useCommon } from '@/src/i18n/common';
import { confirmIfPast, ExpiryField, usualLastDay } from './expiry';
import { useStrings } from './strings';

const deadlineForm = driveApi.changeShare.input.pick({ expiresOn: true });

/** Gives all of these shares one last day, as when a bid is put off. */
export function DeadlineDialog({ shares, onClose }: { shares: Share[]; onClose: () => void }) {
  const t = useStrings();
  const timeZone = shares[0]?.timeZone ?? DEFAULT_TIME_ZONE;
  const form = useSchemaForm(
    deadlineForm,
    // A share that has the day already is left alone, so a second try mails nobody twice.
    async ({ expiresOn }) => {
      for (const { id } of shares) await call(driveApi.changeShare, { id, expiresOn });
    },
    {
      defaultValues: { expiresOn: usualLastDay(shares, timeZone) },
      success: useCommon()('saved'),
      asksBeforeLeaving: false,
      onDone: onClose,
    },
  );
  const submit = () => confirmIfPast(form.getValues('expiresOn'), timeZone, form.submit);

  return (
    <Dialog title={t('lastDayForAll')} onClose={onClose}>
      <Text variant="second">{t('lastDayForAllText')}</Text>
      <ExpiryField form={form} name="expiresOn" label={t('lastDay')} timeZone={timeZone} />
      <FormButtons form={{ ...form, submit }} />
    </Dialog>
  );
}
