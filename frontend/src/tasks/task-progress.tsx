import { tasksApi, type Task } from '@pabal/contract/tasks';
import { useFormState } from 'react-hook-form';
import { useList } from '@/src/api/queries';
import { Button } from '@/src/components/button';
import { Card, Section } from '@/src/components/card';
import { TextField } from '@/src/components/inputs/fields';
import { FormError } from '@/src/components/screens/form-screen';
import { InlineList } from '@/src/components/screens/list-screen';
import { Text } from '@/src/components/text';
import { TimelineStep } from '@/src/components/timeline';
import { useApiForm } from '@/src/hooks/use-form';
import { useFormat } from '@/src/i18n/format';
import { usePersonName } from '@/src/orgs/use-person-name';
import { useStrings } from './strings';
import { StateCapsule, stateLooks } from './task-capsules';

function CommentForm({ id }: { id: string }) {
  const t = useStrings();
  const blank = { id, text: '' };
  const form = useApiForm(tasksApi.comment, { defaultValues: blank, onDone: (): void => form.reset(blank) });
  const { isSubmitting, errors } = useFormState({ control: form.control });
  return (
    <Card>
      <TextField
        form={form}
        name="text"
        hideLabel
        multiline
        label={t('comment')}
        placeholder={t('commentPrompt')}
        style={{ minHeight: 68 }}
      />
      {errors.root && <FormError form={form} />}
      <Button kind="outline" label={t('addComment')} busy={isSubmitting} onPress={form.submit} />
    </Card>
  );
}

export function TaskProgress({ task }: { task: Task }) {
  const t = useStrings();
  const format = useFormat();
  const nameOf = usePersonName();
  const list = useList(tasksApi.listComments, { id: task.id });

  return (
    <Section title={t('progress')}>
      {task.actions.includes('comment') && <CommentForm id={task.id} />}
      <Card>
        <InlineList
          joined
          list={list}
          empty={{ icon: 'chatbubble-outline', title: t('commentPrompt') }}
          renderItem={(step) => (
            <TimelineStep
              {...(step.state ? stateLooks[step.state] : { icon: 'chatbubble-outline', tone: 'grey' })}
              title={nameOf(step.author)}
              capsules={
                <>
                  {step.state && <StateCapsule state={step.state} />}
                  <Text variant="meta">{format.recent(step.at)}</Text>
                </>
              }
              isLast={step === list.items?.at(-1)}
            >
              {step.text ? <Text selectable>{step.text}</Text> : null}
            </TimelineStep>
          )}
        />
      </Card>
    </Section>
  );
}
