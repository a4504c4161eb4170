import type { InputOf } from '@pabal/contract/core/endpoint';
import { MAX_SUBJECT_LENGTH, messagesApi, type Message } from '@pabal/contract/messages';
import { router } from 'expo-router';
import { ScrollView } from 'react-native';
import { useApi } from '@/src/api/queries';
import { Card, Section } from '@/src/components/card';
import { MultiPickerField, TextField } from '@/src/components/inputs/fields';
import type { PickerOption } from '@/src/components/inputs/picker';
import { toast } from '@/src/components/overlays/toasts';
import { FormLoader } from '@/src/components/screens/form-screen';
import { Text } from '@/src/components/text';
import { useCommunityMembers, usePartialListHint } from '@/src/communities/use-community-members';
import { useUrlState } from '@/src/hooks/use-url-state';
import { useCommon } from '@/src/i18n/common';
import { queuedCall } from '@/src/offline/draft';
import { DraftFilesField, type Attachments } from '@/src/offline/draft-files-field';
import { DraftFormScreen } from '@/src/offline/draft-form-screen';
import { useDraftForm } from '@/src/offline/use-draft-form';
import { useDraftSlot, type FormSlot } from '@/src/offline/use-drafts';
import { useDirectory } from '@/src/orgs/use-directory';
import { TitleField } from '@/src/rich-text/title-field';
import { useStrings } from './strings';

export const MESSAGE_DRAFT = 'message';

export type MessageValues = InputOf<typeof messagesApi.send> &
  Attachments & {
    /** Whom a reply answers. They may be on no list of possible recipients. */
    answered?: PickerOption;
  };

const blank: MessageValues = { memberIds: [], departmentIds: [], subject: '', body: '', files: [] };

const replyTo = ({ id, sender, subject }: Message): MessageValues => ({
  ...blank,
  replyToId: id,
  memberIds: [sender.id],
  subject: `Re: ${subject.replace(/^Re: /i, '')}`.slice(0, MAX_SUBJECT_LENGTH),
  answered: {
    value: sender.id,
    label: sender.name,
    second: sender.orgName ?? undefined,
    icon: 'globe-outline',
  },
});

const showSent = () => router.dismissTo('/messages?box=sent');

function ComposeForm({ slot, original }: { slot: FormSlot; original?: Message }) {
  const t = useStrings();
  const common = useCommon();
  const { colleagues, departments } = useDirectory();
  const known = [...colleagues, ...useCommunityMembers()];
  const partialListHint = usePartialListHint();
  const form = useDraftForm<MessageValues>(slot, messagesApi.send.input, {
    defaultValues: original ? replyTo(original) : blank,
    callFor: ({ files, answered, ...input }) => queuedCall(messagesApi.send, input, { files }),
    onSent() {
      toast(t('wasSent'));
      showSent();
    },
    onQueued: showSent,
  });

  const { answered } = form.getValues();
  const people =
    !answered || known.some(({ value }) => value === answered.value) ? known : [answered, ...known];

  return (
    <DraftFormScreen
      title={t(answered ? 'reply' : 'newMessage')}
      back="/messages"
      form={form}
      slot={slot}
      submitLabel={common('send')}
    >
      <Card>
        <MultiPickerField
          form={form}
          name="memberIds"
          label={t('to')}
          hint={partialListHint}
          options={people}
        />
        {departments.length > 0 && (
          <MultiPickerField
            form={form}
            name="departmentIds"
            label={t('departments')}
            hint={t('departmentsHint')}
            options={departments}
          />
        )}
        <TitleField form={form} name="subject" label={t('subject')} />
        <TextField multiline form={form} name="body" label={t('body')} style={{ minHeight: 180 }} />
        <DraftFilesField form={form} />
      </Card>
      {original?.body ? (
        <Section title={t('received')}>
          <Card>
            <ScrollView nestedScrollEnabled tabIndex={0} style={{ maxHeight: 180 }}>
              <Text selectable>{original.body}</Text>
            </ScrollView>
          </Card>
        </Section>
      ) : null}
    </DraftFormScreen>
  );
}

export function NewMessageScreen() {
  const slot = useDraftSlot(MESSAGE_DRAFT);
  return slot && <ComposeForm key={slot.formKey} slot={slot} />;
}

export function ReplyScreen() {
  const t = useStrings();
  const [id] = useUrlState('id');
  const slot = useDraftSlot(MESSAGE_DRAFT);
  return (
    <FormLoader title={t('reply')} back={`/messages/${id}`} query={useApi(messagesApi.read, { id })}>
      {(original) => slot && <ComposeForm key={slot.formKey} slot={slot} original={original} />}
    </FormLoader>
  );
}
