import { foldClient } from '@pabal/contract/work-logs/clients';
import { Card, Section } from '@/src/components/card';
import { Chip, ChipBar } from '@/src/components/inputs/chips';
import { TextField, useField } from '@/src/components/inputs/fields';
import { Select } from '@/src/components/inputs/select';
import { keypads } from '@/src/components/inputs/text-box';
import { Column } from '@/src/components/layout';
import { confirm } from '@/src/components/overlays/prompts';
import type { Form } from '@/src/hooks/use-form';
import { dotted } from '@/src/i18n/format';
import { useStrings } from '../strings';
import type { LogValues } from './log-values';
import type { Choices } from './use-choices';

const MOST_SUGGESTIONS = 5;

interface Props {
  form: Form<LogValues>;
  index: number;
  choices: Choices;
  autoFocus: boolean;
}

function ClientField({ form, index, choices, autoFocus }: Props) {
  const t = useStrings();
  const name = `entries.${index}.client` as const;
  const { value = '', onChange } = useField({ form, name });
  const typed = value as string;
  const suggested = choices.clients.filter(
    (client) => foldClient(client).includes(foldClient(typed)) && client !== typed,
  );

  return (
    <Column gap="none">
      <TextField form={form} name={name} label={t('client')} autoCorrect={false} autoFocus={autoFocus} />
      <ChipBar>
        {suggested.slice(0, MOST_SUGGESTIONS).map((client) => (
          <Chip key={client} label={client} onPress={() => onChange(client)} />
        ))}
      </ChipBar>
    </Column>
  );
}

function ProjectField({ form, index, choices: { projects } }: Props) {
  const t = useStrings();
  const project = useField({ form, name: `entries.${index}.projectId` });
  const client = useField({ form, name: `entries.${index}.client` });

  const clientOf = (projectId: unknown) => projects.find(({ id }) => id === projectId)?.client;

  /** The client follows the project, unless another one was typed. */
  function choose(projectId: string | undefined) {
    const follows = !client.value || client.value === clientOf(project.value);
    project.onChange(projectId ?? null);
    if (projectId && follows) client.onChange(clientOf(projectId));
  }

  return (
    <Select
      label={t('project')}
      none={t('project.none')}
      options={projects.map(({ id, name, client }) => ({ value: id, label: dotted(name, client) }))}
      value={(project.value as string | null) ?? undefined}
      onChange={choose}
    />
  );
}

export function EntryFields({ onRemove, ...props }: Props & { onRemove: () => void }) {
  const t = useStrings();
  const { form, index } = props;

  async function remove() {
    const activity = form.getValues(`entries.${index}.activity`);
    const question = { title: t('removeEntryTitle'), text: activity, action: t('removeEntry'), danger: true };
    if (!activity || (await confirm(question))) onRemove();
  }

  return (
    <Section
      title={t('entry', { number: index + 1 })}
      action={{ label: t('removeEntry'), tone: 'grey', onPress: remove }}
    >
      <Card>
        <ClientField {...props} />
        <ProjectField {...props} />
        <TextField form={form} name={`entries.${index}.activity`} label={t('activity')} />
        <TextField
          form={form}
          name={`entries.${index}.hours`}
          label={t('hours')}
          placeholder={t('hoursExample')}
          {...keypads.decimal}
        />
        <TextField
          form={form}
          name={`entries.${index}.note`}
          label={t('note')}
          multiline
          style={{ minHeight: 68 }}
        />
      </Card>
    </Section>
  );
}
