import { errors } from '@pabal/contract/core/errors';
import { linkKinds, linksApi, type LinkKind, type MailedLink } from '@pabal/contract/links';
import type { Membership } from '@pabal/contract/orgs';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { hasCode, hasStatus } from '@/src/api/api-error';
import { call } from '@/src/api/client';
import { useApi } from '@/src/api/queries';
import { currentMemberId, switchMember, useSignIn } from '@/src/api/session';
import { Button } from '@/src/components/button';
import { Column } from '@/src/components/layout';
import { attempt } from '@/src/components/overlays/toasts';
import { Row } from '@/src/components/row';
import { EmptyState, Loaded } from '@/src/components/states';
import { Text } from '@/src/components/text';
import { useAction } from '@/src/hooks/use-action';
import { useUrlChoice, useUrlState } from '@/src/hooks/use-url-state';
import { MembershipRow } from '@/src/orgs/company-switcher';
import { CodeStep } from './code-step';
import { OtherAddress } from './other-address';
import { PublicPage, WayBack } from './public-page';
import { signInWith } from './sign-in-and-out';
import { useStrings } from './strings';

const sections: Record<LinkKind, string> = {
  share: 'drive',
  transfer: 'transfers',
  community: 'communities',
};

/** The feature's own page binds the item to whichever member arrives there. */
async function openAs(memberId: string, { kind, id }: MailedLink) {
  if (currentMemberId() !== memberId) await switchMember(memberId);
  router.replace(`/${sections[kind]}/accept/${id}`);
}

function ProveAddress({ link, address }: { link: MailedLink; address: string }) {
  const t = useStrings();
  const [isSent, setIsSent] = useState(false);
  const request = useAction(linksApi.requestCode, { onDone: () => setIsSent(true) });

  return isSent ? (
    <CodeStep
      address={address}
      resend={() => call(linksApi.requestCode, link)}
      finish={(code) => signInWith(linksApi.login, { ...link, code })}
    />
  ) : (
    <>
      <Text>{t('linkText')}</Text>
      <Button label={t('sendCode')} busy={request.isPending} onPress={() => request.run(link)} />
    </>
  );
}

function ChooseMember({ kind, id, choices }: MailedLink & { choices: Membership[] }) {
  const t = useStrings();
  const onlyId = choices.length === 1 ? choices[0]?.id : undefined;
  useEffect(() => {
    if (onlyId) void attempt(() => openAs(onlyId, { kind, id }));
  }, [onlyId, kind, id]);

  if (onlyId) return null;
  return (
    <Column gap="sm">
      <Text>{t('openAs')}</Text>
      {choices.map((choice) => (
        <MembershipRow
          key={choice.id}
          membership={choice}
          onPress={() => attempt(() => openAs(choice.id, { kind, id }))}
        />
      ))}
    </Column>
  );
}

/** Loading it sends and records nothing, because mail scanners load it too. */
export function LinkScreen() {
  const t = useStrings();
  const [kind] = useUrlChoice('kind', linkKinds);
  const [id] = useUrlState('id');
  const query = useApi(linksApi.read, { kind, id });
  const isBroken = hasStatus(query.error, 404, 422);
  // Any other refusal, such as a recall, gives its own reason.
  const isUnknown = hasCode(query.error, errors.notFound) || hasCode(query.error, errors.invalid);

  return (
    <PublicPage title={t(isBroken ? 'brokenLink' : kind)} footer={(useSignIn() ?? isBroken) && <WayBack />}>
      {isUnknown ? (
        <EmptyState icon="unlink-outline" title={t('brokenLinkText')} hint={t('brokenLinkHint')} />
      ) : (
        <Loaded query={query}>
          {({ orgName, maskedEmail, visitor, openAs: choices }) => (
            <>
              <Row
                icon="paper-plane-outline"
                tone="blue"
                title={orgName}
                second={t('sentTo', { address: maskedEmail })}
              />
              {visitor === 'signedOut' && <ProveAddress link={{ kind, id }} address={maskedEmail} />}
              {visitor === 'otherAddress' && <OtherAddress />}
              {visitor === 'addressee' && <ChooseMember kind={kind} id={id} choices={choices} />}
            </>
          )}
        </Loaded>
      )}
    </PublicPage>
  );
}
