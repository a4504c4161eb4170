import { mayCall } from '@pabal/contract/core/endpoint';
import { taskBoxes, tasksApi, taskStateFilters } from '@pabal/contract/tasks';
import { router } from 'expo-router';
import { useList } from '@/src/api/queries';
import { useIdentity } from '@/src/api/session';
import { Tabs } from '@/src/components/inputs/chips';
import { Select } from '@/src/components/inputs/select';
import { Row } from '@/src/components/row';
import { ListScreen } from '@/src/components/screens/list-screen';
import { SplitView, useSelection } from '@/src/components/screens/split-view';
import { useUrlChoice } from '@/src/hooks/use-url-state';
import { useFormat } from '@/src/i18n/format';
import { useStrings } from './strings';
import { stateLooks, TaskCapsules } from './task-capsules';
import { TaskDetail } from './task-detail';

function TaskList() {
  const t = useStrings();
  const format = useFormat();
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
        <>
          {mayIssue && (
            <Select
              hideLabel
              label={t('box')}
              options={taskBoxes.map((value) => ({ value, label: t(`box.${value}`) }))}
              value={box}
              onChange={(chosen) => setBox(chosen as typeof box)}
            />
          )}
          <Tabs
            options={taskStateFilters.map((value) => ({ value, label: t(value) }))}
            value={state}
            onChange={setState}
          />
        </>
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
          second={`${task.issuer.name} → ${task.assignees.map(({ name }) => name).join(', ')}`}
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
