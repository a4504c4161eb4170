import { driveApi } from '@pabal/contract/drive';
import type { Share } from '@pabal/contract/drive/shares';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { call } from '@/src/api/client';
import { Button, type Actions } from '@/src/components/button';
import { Card } from '@/src/components/card';
import { copyText } from '@/src/components/copy-text';
import { ToggleField } from '@/src/components/inputs/fields';
import { Inline, layout } from '@/src/components/layout';
import { Dialog } from '@/src/components/overlays/dialog';
import { confirm } from '@/src/components/overlays/prompts';
import { FormButtons } from '@/src/components/screens/form-screen';
import { Banner } from '@/src/components/states';
import { Text } from '@/src/components/text';
import { useAction } from '@/src/hooks/use-action';
import { useSchemaForm } from '@/src/hooks/use-form';
import { useCommon } from '@/src/i18n/common';
import { confirmIfPast, ExpiryField, ExtendButtons } from './expiry';
import { lookOf, ShareCapsules } from './share-state';
import { useStrings } from './strings';

interface Props {
  share: Share;
  onClose: () => void;
}

function TermsForm({ share, onClose }: Props) {
  const t = useStrings();
  const { id, canUpload, expiresOn, timeZone } = share;
  // Sending an untouched day would reopen a share that was closed earlier on that day.
  const isDayPicked = useRef(false);
  const ifPicked = (day: string | null | undefined) => (isDayPicked.current ? day : undefined);
  const form = useSchemaForm(
    driveApi.changeShare.input,
    (values) => call(driveApi.changeShare, { ...values, expiresOn: ifPicked(values.expiresOn) }),
    {
      defaultValues: { id, canUpload, expiresOn },
      success: useCommon()('saved'),
      asksBeforeLeaving: false,
      onDone: onClose,
    },
  );
  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        name: 'expiresOn',
        formState: { values: true },
        callback: ({ name }) => (isDayPicked.current ||= name === 'expiresOn'),
      }),
    [subscribe],
  );
  const submit = () => confirmIfPast(ifPicked(form.getValues('expiresOn')), timeZone, form.submit);

  return (
    <Card>
      <ExpiryField form={form} name="expiresOn" label={t('lastDay')} timeZone={timeZone} />
      <ToggleField form={form} name="canUpload" label={t('mayUpload')} />
      <FormButtons form={{ ...form, submit }} />
    </Card>
  );
}

function usePartnerActions({ share, onClose }: Props): Actions {
  const t = useStrings();
  const { id, folderId, partnerEmail, partnerMemberId, partnerName, actions } = share;
  const resend = useAction(driveApi.resendShare, { success: t('resent') });
  const revoke = useAction(driveApi.revokeShare, { success: t('revokedDone'), onDone: onClose });

  function open(page: 'invite' | 'activity', params: Record<string, string>) {
    onClose();
    router.push({ pathname: `/drive/${folderId}/${page}`, params });
  }

  async function askToRevoke() {
    const title = t('revokeTitle', { name: partnerName });
    if (await confirm({ title, text: t('revokeText'), action: t('revoke'), danger: true }))
      revoke.run({ id });
  }

  return [
    share.state === 'revoked'
      ? {
          label: t('inviteAgain'),
          icon: 'mail-outline',
          onPress: () => open('invite', { email: partnerEmail }),
        }
      : { label: t('copyLink'), icon: 'link-outline', onPress: () => copyText(share.link) },
    actions.includes('resend') && {
      label: t('resend'),
      icon: 'mail-outline',
      onPress: () => resend.run({ id }),
    },
    partnerMemberId !== null && {
      label: t('theirActivity'),
      icon: 'pulse-outline',
      onPress: () => open('activity', { actorId: partnerMemberId }),
    },
    actions.includes('revoke') && {
      label: t('revoke'),
      icon: 'ban-outline',
      tone: 'red',
      onPress: askToRevoke,
    },
  ];
}

export function PartnerDialog({ share, onClose }: Props) {
  const t = useStrings();
  const actions = usePartnerActions({ share, onClose });
  return (
    <Dialog title={share.partnerName} onClose={onClose}>
      <Inline wrap>
        <ShareCapsules share={share} />
        <Text variant="second" selectable style={layout.shrink}>
          {share.partnerEmail}
        </Text>
      </Inline>
      {lookOf(share).name === 'mailRefused' && <Banner tone="red" text={t('mailRefusedHint')} />}
      {share.actions.includes('change') && (
        <>
          <ExtendButtons share={share} />
          <TermsForm key={`${share.expiresAt} ${share.canUpload}`} share={share} onClose={onClose} />
        </>
      )}
      <Inline wrap>
        {actions.map(
          (action) => action && <Button key={action.label} small kind="outline" tone="grey" {...action} />,
        )}
      </Inline>
    </Dialog>
  );
}
