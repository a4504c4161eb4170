import { communitiesApi } from '@pabal/contract/communities';
import { Redirect, router } from 'expo-router';
import { useApi } from '@/src/api/queries';
import { Button } from '@/src/components/button';
import { Capsule } from '@/src/components/capsule';
import { FeaturedCard } from '@/src/components/card';
import { ConfirmButton } from '@/src/components/overlays/confirm-button';
import { DetailScreen } from '@/src/components/screens/screen';
import { Text } from '@/src/components/text';
import { useAction } from '@/src/hooks/use-action';
import { useUrlState } from '@/src/hooks/use-url-state';
import { useFormat } from '@/src/i18n/format';
import { useStrings } from './strings';

export function InvitationScreen() {
  const t = useStrings();
  const format = useFormat();
  const [id] = useUrlState('id');
  const query = useApi(communitiesApi.membership, { id });
  const accept = useAction(communitiesApi.accept, { success: t('joined') });
  const end = useAction(communitiesApi.endMembership, { onDone: () => router.replace('/communities') });

  if (query.data?.state === 'active') return <Redirect href={`/communities/${query.data.communityId}`} />;
  return (
    <DetailScreen title={t('invitation')} back="/communities" maxWidth={720} query={query}>
      {({ communityName, hostOrgName, orgId, name, createdAt, actions }) => (
        <>
          <FeaturedCard
            headline={communityName}
            capsules={<Capsule tone="amber" label={t('invited')} />}
            date={format.date(createdAt)}
          >
            <Text>{t(orgId ? 'invitedOrg' : 'invitedPerson', { host: hostOrgName, name })}</Text>
          </FeaturedCard>
          {actions.includes('accept') && (
            <Button label={t('accept')} busy={accept.isPending} onPress={() => accept.run({ id })} />
          )}
          {actions.includes('decline') && (
            <ConfirmButton
              tone="grey"
              label={t('decline')}
              busy={end.isPending}
              question={{ title: t('declineTitle'), text: t('needsNewInvitation') }}
              onPress={() => end.run({ id })}
            />
          )}
        </>
      )}
    </DetailScreen>
  );
}
