import { faxSmsApi } from '@pabal/contract/fax-sms';
import { useList } from '@/src/api/queries';
import { Row } from '@/src/components/row';
import { ListScreen } from '@/src/components/screens/list-screen';
import { SplitView, useSelection } from '@/src/components/screens/split-view';
import { useFormat } from '@/src/i18n/format';
import { JobDetail } from './job-detail';
import { JobCapsules, useJobTitle } from './job-labels';
import { useStrings } from './strings';
import { SENT, useBoxFrame } from './use-box-frame';

function JobList() {
  const t = useStrings();
  const format = useFormat();
  const titleOf = useJobTitle();
  const frame = useBoxFrame(SENT);
  const { selectedId, select } = useSelection(SENT);
  return (
    <ListScreen
      {...frame}
      list={useList(faxSmsApi.jobs, {})}
      empty={{ icon: 'paper-plane-outline', title: t('noJobs'), hint: t('noJobsHint'), action: frame.add }}
      renderItem={(job) => (
        <Row
          icon={job.channel === 'fax' ? 'print-outline' : 'chatbox-outline'}
          tone="blue"
          title={titleOf(job)}
          second={job.fileName ?? job.body}
          capsules={<JobCapsules job={job} />}
          date={format.recent(job.createdAt)}
          selected={job.id === selectedId}
          onPress={() => select(job.id)}
        />
      )}
    />
  );
}

export function SentScreen() {
  return <SplitView icon="paper-plane-outline" list={<JobList />} detail={(id) => <JobDetail id={id} />} />;
}
