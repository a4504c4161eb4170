import { transfersApi } from '@pabal/contract/transfers';
import type { Transfer } from '@pabal/contract/transfers/records';
import { useApi } from '@/src/api/queries';
import { Card } from '@/src/components/card';
import { DateField, TextField } from '@/src/components/inputs/fields';
import { FormLoader, FormScreen } from '@/src/components/screens/form-screen';
import { Banner } from '@/src/components/states';
import { useToday } from '@/src/hooks/use-today';
import { useUrlState } from '@/src/hooks/use-url-state';
import { DocumentFields } from './document-fields';
import { RecipientFields } from './recipient-fields';
import { useSendStrings } from './send-strings';
import { useStrings } from './strings';
import { toPickerValue } from './use-recipient-options';
import { useSendForm, type SendValues } from './use-send-form';

interface FormProps {
  title: string;
  start: Partial<SendValues>;
  notice?: string;
  corrected?: Transfer;
}

function SendForm({ title, start, notice, corrected }: FormProps) {
  const t = useSendStrings();
  const form = useSendForm(start);
  return (
    <FormScreen title={title} back="/transfers" form={form} submitLabel={t('review')}>
      {notice && <Banner tone="blue" text={notice} />}
      <Card>
        <DocumentFields form={form} corrected={corrected} />
      </Card>
      {!start.replyToId && (
        <Card>
          <RecipientFields form={form} corrected={corrected} />
        </Card>
      )}
      <Card>
        <TextField multiline form={form} name="note" label={t('note')} />
        <DateField form={form} name="openBy" label={t('openBy')} hint={t('openByHint')} />
      </Card>
    </FormScreen>
  );
}

interface SequelProps {
  title: string;
  earlier: Transfer;
}

function CorrectionForm({ title, earlier }: SequelProps) {
  const t = useSendStrings();
  const today = useToday();
  const { id, documentId = '', openBy, total } = earlier;
  const start = {
    documentId,
    supersedesId: id,
    picked: total ? [toPickerValue({ recipientsOf: id })] : [],
    openBy: openBy && openBy >= today ? openBy : undefined,
  };
  return (
    <SendForm
      title={title}
      start={start}
      notice={t('corrects', { title: earlier.title })}
      corrected={earlier}
    />
  );
}

function ReplyForm({ title, earlier }: SequelProps) {
  const t = useSendStrings();
  const start = {
    documentId: '',
    replyToId: earlier.id,
    picked: [toPickerValue({ orgId: earlier.fromOrgId })],
  };
  return (
    <SendForm
      title={title}
      start={start}
      notice={t('answers', { title: earlier.title, name: earlier.fromOrgName })}
    />
  );
}

export function SendScreen() {
  const t = useStrings();
  const [documentId] = useUrlState('documentId');
  const [version] = useUrlState('version');
  const [supersedesId] = useUrlState('supersedesId');
  const [replyToId] = useUrlState('replyToId');
  const earlierId = supersedesId || replyToId;
  const query = useApi(transfersApi.read, { id: earlierId }, { enabled: Boolean(earlierId) });
  if (!earlierId)
    return (
      <SendForm title={t('sendDocument')} start={{ documentId, version: Number(version) || undefined }} />
    );

  const title = t(supersedesId ? 'sendCorrection' : 'sendReply');
  const Sequel = supersedesId ? CorrectionForm : ReplyForm;
  return (
    <FormLoader title={title} back="/transfers" query={query}>
      {(earlier) => <Sequel title={title} earlier={earlier} />}
    </FormLoader>
  );
}
