import { contactsApi } from '@pabal/contract/contacts';
import { formatPhoneNumber } from '@pabal/contract/phone-numbers';
import { router, useLocalSearchParams } from 'expo-router';
import { useApi } from '@/src/api/queries';
import { Button } from '@/src/components/button';
import { Capsule } from '@/src/components/capsule';
import { FeaturedCard } from '@/src/components/card';
import { Facts } from '@/src/components/facts';
import { ConfirmButton } from '@/src/components/overlays/confirm-button';
import { DetailScreen } from '@/src/components/screens/screen';
import { goBack } from '@/src/components/screens/screen-head';
import { useAction } from '@/src/hooks/use-action';
import { useIsWide } from '@/src/hooks/use-is-wide';
import { useCommon } from '@/src/i18n/common';
import { useStrings } from './strings';
import { useGroupOptions } from './use-group-options';

export function ContactDetail({ id }: { id: string }) {
  const t = useStrings();
  const common = useCommon();
  const isWide = useIsWide();
  const query = useApi(contactsApi.read, { id });
  const groups = useGroupOptions() ?? [];
  const { q, groupId } = useLocalSearchParams();
  const remove = useAction(contactsApi.remove, {
    success: t('deleted'),
    onDone: () =>
      isWide ? router.replace({ pathname: '/contacts', params: { q, groupId } }) : goBack('/contacts'),
  });

  return (
    <DetailScreen title={t('contact')} back="/contacts" query={query}>
      {(contact) => (
        <>
          <FeaturedCard
            headline={contact.name}
            capsules={
              contact.groupIds.length > 0 &&
              groups
                .filter((group) => contact.groupIds.includes(group.value))
                .map((group) => <Capsule key={group.value} tone="blue" label={group.label} />)
            }
          />
          <Facts
            facts={[
              [t('person'), contact.company && contact.person],
              [t('email'), contact.email],
              [t('mobile'), formatPhoneNumber(contact.mobile)],
              [t('fax'), formatPhoneNumber(contact.fax)],
              [t('orgCode'), contact.orgCode],
            ]}
          />
          {contact.actions.includes('edit') && (
            <Button
              icon="create-outline"
              label={common('edit')}
              onPress={() => router.push(`/contacts/edit/${id}`)}
            />
          )}
          {contact.actions.includes('delete') && (
            <ConfirmButton
              label={common('delete')}
              busy={remove.isPending}
              question={{ title: t('deleteContact', { name: contact.name }), text: t('deleteContactText') }}
              onPress={() => remove.run({ id })}
            />
          )}
        </>
      )}
    </DetailScreen>
  );
}
