import { useIsOnline } from '@/src/api/connection';
import { IconButton } from '@/src/components/button';
import { Capsule } from '@/src/components/capsule';
import { Chip } from '@/src/components/inputs/chips';
import { toastError } from '@/src/components/overlays/toasts';
import { Row } from '@/src/components/row';
import { Text } from '@/src/components/text';
import { useCommon } from '@/src/i18n/common';
import { useFormat } from '@/src/i18n/format';
import { askToDiscard } from './ask-to-discard';
import { isQueued, type Draft } from './draft';
import { useStrings } from './strings';
import { useFlush } from './use-flush';

const looks = {
  draft: { icon: 'create-outline', tone: 'grey' },
  queued: { icon: 'time-outline', tone: 'amber' },
  returned: { icon: 'alert-circle-outline', tone: 'red' },
} as const;

function stateOf(draft: Draft) {
  if (isQueued(draft)) return 'queued';
  return draft.reason ? 'returned' : 'draft';
}

interface Props {
  draft: Draft;
  title: string;
  second?: string;
  onPress: () => void;
}

/** Something that has not left this device, in a list. */
export function DraftRow({ draft, title, second, onPress }: Props) {
  const t = useStrings();
  const common = useCommon();
  const format = useFormat();
  const isOnline = useIsOnline();
  const flush = useFlush();
  const state = stateOf(draft);
  const name = title.trim() || t('untitled');

  async function retry() {
    const outcome = await flush(draft);
    if (outcome.state === 'waiting' && outcome.error) toastError(outcome.error);
  }

  return (
    <Row
      {...looks[state]}
      title={name}
      second={second}
      capsules={<Capsule label={t(state)} tone={looks[state].tone} />}
      date={format.recent(draft.savedAt)}
      onPress={onPress}
      after={
        <>
          {state === 'queued' && isOnline && <Chip icon="refresh" label={common('retry')} onPress={retry} />}
          <IconButton
            plain
            icon="trash-outline"
            label={t('discard', { name })}
            onPress={() => askToDiscard(draft)}
          />
        </>
      }
    >
      {draft.reason ? (
        <Text variant="second" tone="red">
          {draft.reason}
        </Text>
      ) : null}
    </Row>
  );
}
