import { contactsApi } from '@pabal/contract/contacts';
import { router } from 'expo-router';
import { useList } from '@/src/api/queries';
import { Capsule } from '@/src/components/capsule';
import { Tabs } from '@/src/components/inputs/chips';
import { Row } from '@/src/components/row';
import { ListScreen } from '@/src/components/screens/list-screen';
import { SplitView, useSelection } from '@/src/components/screens/split-view';
import { useUrlState } from '@/src/hooks/use-url-state';
import { useCommon } from '@/src/i18n/common';
import { ContactDetail } from './contact-detail';
import { contactLine } from './contact-line';
import { useStrings } from './strings';
import { useGroupOptions } from './use-group-options';

function ContactList() {
  const t = useStrings();
  const common = useCommon();
  const { selectedId, select } = useSelection('/contacts');
  const [q, setQ] = useUrlState('q');
  const [chosenId, setGroupId] = useUrlState('groupId');
  const groups = useGroupOptions();
  const wasDeleted = groups?.every(({ value }) => value !== chosenId);
  const groupId = wasDeleted ? '' : chosenId;
  const list = useList(contactsApi.list, { q, groupId }, { keepPrevious: true });
  const importRoster = {
    label: t('importRoster'),
    icon: 'cloud-upload-outline' as const,
    onPress: () => router.push('/contacts/import'),
  };

  return (
    <ListScreen
      title={t('contacts')}
      phoneBack="/more"
      add={{
        label: common('add'),
        onPress: () => router.push({ pathname: '/contacts/new', params: groupId ? { groupId } : {} }),
      }}
      menu={[
        importRoster,
        { label: t('manageGroups'), icon: 'people-outline', onPress: () => router.push('/contacts/groups') },
      ]}
      search={{ label: t('search'), value: q, onChange: setQ }}
      filters={
        groups &&
        groups.length > 0 && (
          <Tabs
            options={[{ value: '', label: common('all') }, ...groups]}
            value={groupId}
            onChange={setGroupId}
          />
        )
      }
      isFiltered={Boolean(groupId)}
      list={list}
      empty={{ icon: 'book-outline', title: t('empty'), hint: t('emptyHint'), action: importRoster }}
      renderItem={(contact) => (
        <Row
          icon={contact.company ? 'business-outline' : 'person-outline'}
          title={contact.name}
          second={contactLine(contact)}
          capsules={Boolean(contact.orgCode) && <Capsule tone="green" label={t('usesPabal')} />}
          selected={contact.id === selectedId}
          onPress={() => select(contact.id)}
        />
      )}
    />
  );
}

export function ContactsScreen() {
  return <SplitView icon="book-outline" list={<ContactList />} detail={(id) => <ContactDetail id={id} />} />;
}
