import { id } from '@pabal/contract/core/fields';
import { bulkSend, faxSmsApi, faxSmsErrors, MAX_RECIPIENTS } from '@pabal/contract/fax-sms';
import { channels, type Channel } from '@pabal/contract/fax-sms/records';
import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import * as z from 'zod';
import { call } from '@/src/api/client';
import { Card } from '@/src/components/card';
import { ChoiceField, MultiPickerField, TextField } from '@/src/components/inputs/fields';
import { keypads } from '@/src/components/inputs/text-box';
import { confirm } from '@/src/components/overlays/prompts';
import { FormScreen } from '@/src/components/screens/form-screen';
import { Banner } from '@/src/components/states';
import { Text } from '@/src/components/text';
import { useSchemaForm } from '@/src/hooks/use-form';
import { useLanguage } from '@/src/i18n';
import { useCommon } from '@/src/i18n/common';
import { adminOnly } from '@/src/orgs/admin-only';
import { FaxContent } from './fax-content';
import { NotSetUp, useLacksLine } from './not-set-up';
import { SkippedNumbers } from './skipped-numbers';
import { SmsField } from './sms-field';
import { useStrings } from './strings';
import { SENT } from './use-box-frame';
import { useRecipients } from './use-recipients';

const bulkForm = bulkSend.safeExtend({ numbers: z.string(), pickedIds: z.array(id) });

function RecipientPreview({
  channel,
  recipients,
}: {
  channel: Channel;
  recipients: ReturnType<typeof useRecipients>;
}) {
  const t = useStrings();
  const language = useLanguage();
  const { numbers } = recipients;
  return (
    <>
      <Text variant="rowTitle" role="status">
        {t('recipientCount', { count: numbers.length })}
      </Text>
      {numbers.length > MAX_RECIPIENTS && (
        <Banner tone="red" text={faxSmsErrors.tooManyRecipients[language]} />
      )}
      <SkippedNumbers channel={channel} {...recipients} />
    </>
  );
}

function BulkForm() {
  const t = useStrings();
  const common = useCommon();
  const form = useSchemaForm(bulkForm, send, {
    defaultValues: { channel: 'sms', pickedIds: [], numbers: '', body: '', fileId: undefined },
    onDone: (job) => router.replace(`${SENT}/${job.id}`),
  });
  const [channel, pickedIds, pasted] = useWatch({
    control: form.control,
    name: ['channel', 'pickedIds', 'numbers'],
  });
  const recipients = useRecipients(channel, pickedIds, pasted);
  const lacksLine = useLacksLine(channel);

  function send({ body, fileId }: z.input<typeof bulkForm>, idempotencyKey: string): Promise<{ id: string }> {
    return call(faxSmsApi.sendBulk, { channel, numbers: recipients.text, body, fileId }, { idempotencyKey });
  }

  async function askThenSubmit() {
    const count = recipients.numbers.length;
    // A form that will be refused is submitted without the question, which shows its errors.
    const wouldGoOut =
      !lacksLine && count > 0 && count <= MAX_RECIPIENTS && form.holds.size === 0 && (await form.trigger());
    const question = { title: t('confirmTitle', { count }), text: t('confirmText'), action: t('sendNow') };
    if (!wouldGoOut || (await confirm({ ...question, icon: 'paper-plane-outline' }))) form.submit();
  }

  return (
    <FormScreen
      title={t('bulk')}
      back={SENT}
      form={{ ...form, submit: () => void askThenSubmit() }}
      submitLabel={common('send')}
    >
      <NotSetUp channel={channel} />
      <Card>
        <ChoiceField
          form={form}
          name="channel"
          label={t('channel')}
          options={channels.map((value) => ({ value, label: t(value) }))}
        />
        <MultiPickerField form={form} name="pickedIds" label={t('contacts')} options={recipients.options} />
        <TextField
          {...keypads.verbatim}
          multiline
          form={form}
          name="numbers"
          label={t('numbers')}
          hint={t('numbersHint')}
        />
        <RecipientPreview channel={channel} recipients={recipients} />
      </Card>
      {channel === 'sms' && <SmsField form={form} name="body" />}
      {/* It stays mounted, so that a chosen file is still shown after switching to SMS and back. */}
      <View style={channel === 'sms' && { display: 'none' }}>
        <FaxContent form={form} />
      </View>
    </FormScreen>
  );
}

export const BulkFormScreen = adminOnly(BulkForm, SENT);
