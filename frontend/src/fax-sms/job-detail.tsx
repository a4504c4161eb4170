import { faxSmsApi } from '@pabal/contract/fax-sms';
import { sendStatuses, type SendJob, type SendResult } from '@pabal/contract/fax-sms/records';
import { formatPhoneNumber } from '@pabal/contract/phone-numbers';
import { useApi } from '@/src/api/queries';
import { Capsule } from '@/src/components/capsule';
import { FeaturedCard } from '@/src/components/card';
import { Choice } from '@/src/components/inputs/chips';
import { ConfirmButton } from '@/src/components/overlays/confirm-button';
import { toast } from '@/src/components/overlays/toasts';
import { Row } from '@/src/components/row';
import { ListScreen } from '@/src/components/screens/list-screen';
import { Text } from '@/src/components/text';
import { Tiles } from '@/src/components/tiles';
import { FileRow } from '@/src/files/attachment-list';
import { useAction } from '@/src/hooks/use-action';
import { useUrlChoice } from '@/src/hooks/use-url-state';
import { useCommon } from '@/src/i18n/common';
import { dotted, useFormat } from '@/src/i18n/format';
import { JobCapsules, useJobTitle } from './job-labels';
import { SkippedNumbers } from './skipped-numbers';
import { useStrings } from './strings';
import { SENT } from './use-box-frame';

const statusLooks = {
  pending: { tone: 'amber', icon: 'time-outline' },
  delivered: { tone: 'green', icon: 'checkmark' },
  failed: { tone: 'red', icon: 'close' },
} as const;

function ResultRow({ result: { to, name, status, error } }: { result: SendResult }) {
  const t = useStrings();
  return (
    <Row
      {...statusLooks[status]}
      title={formatPhoneNumber(to)}
      second={dotted(name, status === 'failed' && t(`error.${error ?? 'stopped'}`))}
      cells={<Capsule tone={statusLooks[status].tone} label={t(status)} />}
    />
  );
}

function StopButton({ id }: { id: string }) {
  const t = useStrings();
  const stop = useAction(faxSmsApi.stopJob, {
    onDone: ({ stopped }) =>
      stopped ? toast(t('stopped', { count: stopped })) : toast(t('tooLateToStop'), { tone: 'red' }),
  });
  return (
    <ConfirmButton
      icon="stop-circle-outline"
      label={t('stop')}
      busy={stop.isPending}
      question={{ title: t('stopTitle'), text: t('stopText') }}
      onPress={() => stop.run({ id })}
    />
  );
}

function JobSummary({ job }: { job: SendJob }) {
  const t = useStrings();
  const format = useFormat();
  const titleOf = useJobTitle();
  const { total, sent, failed } = job;
  return (
    <>
      <FeaturedCard headline={titleOf(job)} capsules={<JobCapsules job={job} />}>
        <Text variant="second">
          {dotted(job.sender.name, format.dateTime(job.createdAt), job.isLong && t('long'))}
        </Text>
        {job.body ? <Text selectable>{job.body}</Text> : null}
      </FeaturedCard>
      {job.actions.includes('stop') && <StopButton id={job.id} />}
      {job.file && <FileRow file={job.file} />}
      {total > 1 && (
        <Tiles
          tiles={[
            { label: t('total'), figure: total, tone: 'blue', icon: 'people-outline' },
            { label: t('delivered'), figure: sent, ...statusLooks.delivered },
            { label: t('pending'), figure: total - sent - failed, ...statusLooks.pending },
            { label: t('failed'), figure: failed, ...statusLooks.failed },
          ]}
        />
      )}
      <SkippedNumbers {...job} />
    </>
  );
}

export function JobDetail({ id }: { id: string }) {
  const t = useStrings();
  const common = useCommon();
  const [shown, setShown] = useUrlChoice('status', ['all', ...sendStatuses]);
  const { data: job, error, refetch } = useApi(faxSmsApi.job, { id });
  const isBulk = job !== undefined && job.total > 1;
  const items = job?.results.filter(({ status }) => !isBulk || shown === 'all' || status === shown);

  return (
    <ListScreen
      title={t('job')}
      second=""
      back={SENT}
      list={{ items, error, refetch, hasMore: false, loadMore() {} }}
      empty={{ icon: 'people-outline', title: t('noSuchResults') }}
      renderItem={(result) => <ResultRow result={result} />}
      header={
        <>
          {job && <JobSummary job={job} />}
          {isBulk && (
            <Choice
              label={t('recipients')}
              value={shown}
              onChange={setShown}
              options={[
                { value: 'all', label: common('all') },
                ...sendStatuses.map((value) => ({ value, label: t(value) })),
              ]}
            />
          )}
        </>
      }
    />
  );
}
