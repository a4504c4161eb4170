import { mayCall } from '@pabal/contract/core/endpoint';
import { taskBoxes, tasksApi, taskStateFilters } from '@pabal/contract/tasks';
import { router } from 'expo-router';
import { useList } from '@/src/api/queries';
import { useIdentity } from '@/src/api/session';
import { Select } from '@/src/components/inputs/select';
import { Column, Inline } from '@/src/components/layout';
import { Row } from '@/src/components/row';
import { ListScreen } from '@/src/components/screens/list-screen';
import { SplitView, useSelection } from '@/src/components/screens/split-view';
import { useUrlChoice } from '@/src/hooks/use-url-state';
import { useFormat } from '@/src/i18n/format';
import { usePersonName } from '@/src/orgs/use-person-name';
import { useStrings } from './strings';
import { stateLooks, TaskCapsules } from './task-capsules';
import { TaskDetail } from './task-detail';

function TaskList() {
  const t = useStrings();
  const format = useFormat();
  const nameOf = usePersonName();
  const mayIssue = mayCall(useIdentity().member.role, tasksApi.create.caller);
  const { selectedId, select } = useSelection('/tasks');
  const [box, setBox] = useUrlChoice('box', taskBoxes);
  const [state, setState] = useUrlChoice('state', taskStateFilters);
  const add = mayIssue && { label: t('newTask'), onPress: () => router.push('/tasks/new') };

  return (
    <ListScreen
      title={t('tasks')}
      add={add}
      list={useList(tasksApi.list, { box, state })}
      filters={
        <Inline>
          <Column grow>
            <Select
              hideLabel
              label={t('state')}
              options={taskStateFilters.map((value) => ({ value, label: t(value) }))}
              value={state}
              onChange={(chosen) => setState(chosen as typeof state)}
            />
          </Column>
          {mayIssue && (
            <Column grow>
              <Select
                hideLabel
                label={t('box')}
                options={taskBoxes.map((value) => ({ value, label: t(`box.${value}`) }))}
                value={box}
                onChange={(chosen) => setBox(chosen as typeof box)}
              />
            </Column>
          )}
        </Inline>
      }
      empty={{
        icon: 'clipboard-outline',
        title: t(state === 'open' ? 'noneOpen' : 'none'),
        hint: t(mayIssue ? 'issuerHint' : 'assigneeHint'),
        action: add,
      }}
      renderItem={(task) => (
        <Row
          {...stateLooks[task.state]}
          title={task.title}
          second={`${nameOf(task.issuer)} → ${task.assignees.map(nameOf).join(', ')}`}
          capsules={<TaskCapsules task={task} />}
          date={task.dueAt ? t('due', { when: format.recent(task.dueAt) }) : undefined}
          selected={task.id === selectedId}
          onPress={() => select(task.id)}
        />
      )}
    />
  );
}

export const TasksScreen = () => (
  <SplitView icon="clipboard-outline" list={<TaskList />} detail={(id) => <TaskDetail id={id} />} />
);
