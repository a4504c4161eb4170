import { contactsApi } from '@pabal/contract/contacts';
import type { ContactGroup } from '@pabal/contract/contacts/records';
import partition from 'lodash/partition';
import xor from 'lodash/xor';
import { useState } from 'react';
import { call } from '@/src/api/client';
import { useList } from '@/src/api/queries';
import { PickerDialog } from '@/src/components/inputs/picker';
import { askText } from '@/src/components/overlays/ask-text';
import { confirm } from '@/src/components/overlays/prompts';
import { Row } from '@/src/components/row';
import { ListScreen } from '@/src/components/screens/list-screen';
import { useAction, useRefresh } from '@/src/hooks/use-action';
import { useCommon } from '@/src/i18n/common';
import { useStrings } from './strings';
import { useAddressBook } from './use-address-book';

interface Changes {
  addIds: string[];
  removeIds: string[];
}

/** Closing it hands over the choice, if anything was picked. */
function ContactsPicker({ group, onClose }: { group: ContactGroup; onClose: (changes?: Changes) => void }) {
  const { contacts } = useAddressBook();
  const [toggled, setToggled] = useState<string[]>([]);
  const saved = contacts
    .filter(({ contact }) => contact.groupIds.includes(group.id))
    .map(({ value }) => value);
  const [removeIds, addIds] = partition(toggled, (id) => saved.includes(id));
  return (
    <PickerDialog
      multiple
      title={group.name}
      options={contacts}
      chosen={xor(saved, toggled)}
      onPick={(id) => setToggled(xor(toggled, [id]))}
      onClose={() => onClose(toggled.length > 0 ? { addIds, removeIds } : undefined)}
    />
  );
}

function GroupRow({ group }: { group: ContactGroup }) {
  const { id, name, size, actions } = group;
  const t = useStrings();
  const common = useCommon();
  const refresh = useRefresh();
  const [isPicking, setIsPicking] = useState(false);
  const change = useAction(contactsApi.changeGroup, { success: common('saved') });
  const remove = useAction(contactsApi.removeGroup, { success: t('deleted') });

  const rename = () =>
    askText({
      title: t('rename'),
      label: t('groupName'),
      action: common('save'),
      initial: name,
      save: (name) => call(contactsApi.changeGroup, { id, name }).then(refresh),
    });

  async function askToRemove() {
    const question = { title: t('deleteGroup', { name }), text: t('deleteGroupText') };
    if (await confirm({ ...question, action: common('delete'), danger: true })) remove.run({ id });
  }

  function finishPicking(changes?: Changes) {
    setIsPicking(false);
    if (changes) change.run({ id, ...changes });
  }

  return (
    <>
      <Row
        icon="people-outline"
        title={name}
        second={t('contactCount', { count: size })}
        onPress={() => setIsPicking(true)}
        menu={[
          { label: t('chooseContacts'), icon: 'person-add-outline', onPress: () => setIsPicking(true) },
          { label: t('rename'), icon: 'create-outline', onPress: rename },
          actions.includes('delete') && {
            label: common('delete'),
            icon: 'trash-outline',
            tone: 'red',
            onPress: askToRemove,
          },
        ]}
      />
      {isPicking && <ContactsPicker group={group} onClose={finishPicking} />}
    </>
  );
}

export function GroupsScreen() {
  const t = useStrings();
  const common = useCommon();
  const refresh = useRefresh();
  const add = {
    label: t('newGroup'),
    onPress: () =>
      askText({
        title: t('newGroup'),
        icon: 'people-outline',
        label: t('groupName'),
        action: common('add'),
        save: (name) => call(contactsApi.createGroup, { name }).then(refresh),
      }),
  };

  return (
    <ListScreen
      title={t('groups')}
      back="/contacts"
      add={add}
      list={useList(contactsApi.groups, {})}
      empty={{ icon: 'people-outline', title: t('noGroups'), hint: t('noGroupsHint'), action: add }}
      renderItem={(group) => <GroupRow group={group} />}
    />
  );
}
