import { workLogsApi, type WorkLog } from '@pabal/contract/work-logs';
import { router } from 'expo-router';
import { useApi } from '@/src/api/queries';
import { DecisionButton } from '@/src/approvals/decision-button';
import { Button } from '@/src/components/button';
import { FeaturedCard, Section } from '@/src/components/card';
import { Facts } from '@/src/components/facts';
import { DetailScreen } from '@/src/components/screens/screen';
import { Text } from '@/src/components/text';
import { dotted, useFormat } from '@/src/i18n/format';
import { ApproverComment, EntryCards, StateCapsule } from './log-parts';
import { useStrings } from './strings';

function LogButtons({ log: { id, date, author, actions } }: { log: WorkLog }) {
  const t = useStrings();
  const title = dotted(author.name, useFormat().weekday(date));
  return actions.map((action) =>
    action === 'edit' ? (
      <Button
        key={action}
        icon="create-outline"
        label={t('editOrSubmit')}
        onPress={() => router.push(`/work-logs/edit?date=${date}`)}
      />
    ) : (
      <DecisionButton key={action} endpoint={workLogsApi[action]} decision={action} id={id} title={title} />
    ),
  );
}

export function LogDetail({ id }: { id: string }) {
  const t = useStrings();
  const format = useFormat();
  return (
    <DetailScreen title={t('logDetail')} back="/work-logs" query={useApi(workLogsApi.read, { id })}>
      {(log) => (
        <>
          <FeaturedCard
            headline={format.weekday(log.date)}
            capsules={<StateCapsule log={log} />}
            date={format.date(log.date)}
          >
            <Text>{dotted(log.author.name, t('total', { hours: log.hours }))}</Text>
          </FeaturedCard>
          <ApproverComment log={log} />
          <Section title={t('entries')} count={log.entries.length}>
            <EntryCards log={log} />
          </Section>
          <Facts
            facts={[
              [t('author'), log.author.name],
              [t('approver'), log.approver?.name],
              [t('submittedAt'), log.submittedAt && format.dateTime(log.submittedAt)],
              [t('decidedAt'), log.decidedAt && format.dateTime(log.decidedAt)],
            ]}
          />
          <LogButtons log={log} />
        </>
      )}
    </DetailScreen>
  );
}
