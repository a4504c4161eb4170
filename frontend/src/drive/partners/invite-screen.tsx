import { DEFAULT_TIME_ZONE } from '@pabal/contract/core/days';
import { email } from '@pabal/contract/core/fields';
import { driveApi } from '@pabal/contract/drive';
import type { Folder } from '@pabal/contract/drive/folders';
import { MAX_INVITES_AT_ONCE } from '@pabal/contract/drive/limits';
import type { Share } from '@pabal/contract/drive/shares';
import { call } from '@/src/api/client';
import { useApi } from '@/src/api/queries';
import { useIdentity } from '@/src/api/session';
import { Card } from '@/src/components/card';
import { Chip, ChipGroup } from '@/src/components/inputs/chips';
import { fieldOf, TextField, ToggleField } from '@/src/components/inputs/fields';
import { Labelled, type InputProps } from '@/src/components/inputs/labelled';
import { keypads } from '@/src/components/inputs/text-box';
import { FormLoader, FormScreen } from '@/src/components/screens/form-screen';
import { goBack } from '@/src/components/screens/screen-head';
import { useSchemaForm } from '@/src/hooks/use-form';
import { useUrlState } from '@/src/hooks/use-url-state';
import { dotted } from '@/src/i18n/format';
import { FolderGate } from '../folder-gate';
import { rootNameOf, rootPath } from '../places';
import { inviteForm, parseAddresses } from './addresses';
import { confirmIfPast, ExpiryField, usualLastDay } from './expiry';
import { useStrings } from './strings';

const MOST_SUGGESTIONS = 6;

/** Offers past partners who match the word being typed. A tap puts their address in its place. */
function Suggestions({ folderId, label, value, onChange }: InputProps<string> & { folderId: string }) {
  const partners = useApi(driveApi.pastPartners, { id: folderId }).data?.partners ?? [];
  const lastWord = /[^\s,;>]*$/.exec(value)?.[0] ?? '';
  const unfinished = email.safeParse(lastWord).success ? '' : lastWord;
  const finished = value.slice(0, value.length - unfinished.length).trim();
  const entered = parseAddresses(finished.toLowerCase());
  const matches = partners.filter(
    (partner) =>
      !entered.includes(partner.email) &&
      `${partner.name} ${partner.email}`.toLowerCase().includes(unfinished.toLowerCase()),
  );
  if (matches.length === 0) return null;

  return (
    <Labelled label={label}>
      <ChipGroup>
        {matches.slice(0, MOST_SUGGESTIONS).map((partner) => (
          <Chip
            key={partner.email}
            icon="add"
            label={dotted(partner.name !== partner.email && partner.name, partner.email)}
            onPress={() => onChange(`${finished}\n${partner.email}\n`.trimStart())}
          />
        ))}
      </ChipGroup>
    </Labelled>
  );
}

const SuggestionsField = fieldOf(Suggestions);

function InviteForm({ folder, partners }: { folder: Folder; partners: Share[] }) {
  const t = useStrings();
  const timeZone = useIdentity().org?.timeZone ?? DEFAULT_TIME_ZONE;
  const [partnerEmails] = useUrlState('email');
  const folderId = folder.rootId;
  const form = useSchemaForm(
    inviteForm,
    (values, idempotencyKey) => call(driveApi.invite, inviteForm.parse(values), { idempotencyKey }),
    {
      defaultValues: {
        folderId,
        partnerEmails,
        expiresOn: usualLastDay(partners, timeZone),
        canUpload: true,
        note: '',
      },
      success: t('invitesSent'),
      onDone: () => goBack(rootPath(folder)),
    },
  );
  const submit = () => confirmIfPast(form.getValues('expiresOn'), timeZone, form.submit);

  return (
    <FormScreen
      title={t('invitePartners')}
      second={rootNameOf(folder)}
      back={rootPath(folder)}
      form={{ ...form, submit }}
      submitLabel={t('sendInvites')}
    >
      <Card>
        <TextField
          {...keypads.email}
          multiline
          autoFocus
          form={form}
          name="partnerEmails"
          label={t('addresses')}
          hint={t('addressesHint', { count: MAX_INVITES_AT_ONCE })}
        />
        <SuggestionsField form={form} name="partnerEmails" label={t('pastPartners')} folderId={folderId} />
      </Card>
      <Card>
        <ExpiryField form={form} name="expiresOn" label={t('lastDay')} timeZone={timeZone} />
        <ToggleField
          form={form}
          name="canUpload"
          label={t('mayUpload')}
          hint={t(folder.partnersSeeAll ? 'partnersTogether' : 'partnersApart')}
        />
        <TextField multiline form={form} name="note" label={t('note')} />
      </Card>
    </FormScreen>
  );
}

function InviteLoader({ folder }: { folder: Folder }) {
  const t = useStrings();
  const partners = useApi(driveApi.shares, { folderId: folder.rootId, limit: 200 });
  return (
    <FormLoader title={t('invitePartners')} back={rootPath(folder)} query={partners}>
      {({ items }) => <InviteForm folder={folder} partners={items} />}
    </FormLoader>
  );
}

export const InviteScreen = () => (
  <FolderGate needs="invite">{(folder) => <InviteLoader folder={folder} />}</FolderGate>
);
