import { tasksApi } from '@pabal/contract/tasks';
import { useApi } from '@/src/api/queries';
import { FeaturedCard } from '@/src/components/card';
import { Facts } from '@/src/components/facts';
import { DetailScreen } from '@/src/components/screens/screen';
import { Text } from '@/src/components/text';
import { useFormat } from '@/src/i18n/format';
import { usePersonName } from '@/src/orgs/use-person-name';
import { MoveButtons } from './move-buttons';
import { useStrings } from './strings';
import { TaskCapsules } from './task-capsules';
import { TaskProgress } from './task-progress';

export function TaskDetail({ id }: { id: string }) {
  const t = useStrings();
  const format = useFormat();
  const nameOf = usePersonName();
  return (
    <DetailScreen title={t('task')} back="/tasks" query={useApi(tasksApi.read, { id })}>
      {(task) => (
        <>
          <FeaturedCard
            headline={task.title}
            capsules={<TaskCapsules task={task} />}
            date={format.recent(task.createdAt)}
            deadline={task.dueAt && t('due', { when: format.dateTime(task.dueAt) })}
          >
            {task.detail ? <Text selectable>{task.detail}</Text> : null}
          </FeaturedCard>
          <Facts
            facts={[
              [t('issuer'), nameOf(task.issuer)],
              [t('assignees'), task.assignees.map(nameOf).join('\n')],
              [t('priority'), t(task.priority)],
            ]}
          />
          <MoveButtons task={task} />
          <TaskProgress task={task} />
        </>
      )}
    </DetailScreen>
  );
}
