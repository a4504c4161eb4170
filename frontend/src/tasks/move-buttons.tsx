import { tasksApi, type Task } from '@pabal/contract/tasks';
import type { TaskMove } from '@pabal/contract/tasks/moves';
import { call } from '@/src/api/client';
import { Button } from '@/src/components/button';
import { Inline } from '@/src/components/layout';
import { askText } from '@/src/components/overlays/ask-text';
import { useAction, useRefresh } from '@/src/hooks/use-action';
import { useStrings } from './strings';

export function MoveButtons({ task: { id, actions } }: { task: Task }) {
  const t = useStrings();
  const refresh = useRefresh();
  const { run, isPending } = useAction(tasksApi.move);
  const moves = actions.filter((action) => action !== 'comment');

  /** Resolving asks for the result first, and the moves that set work back ask for a reason. */
  function make(move: TaskMove) {
    if (move === 'accept' || move === 'start' || move === 'confirm') return run({ id, move });
    return askText({
      title: t(`${move}Title`),
      text: t(`${move}Text`),
      label: t(move === 'resolve' ? 'result' : 'reason'),
      action: t(move),
      danger: move === 'cancel',
      multiline: true,
      save: (comment) => call(tasksApi.move, { id, move, comment }).finally(refresh),
    });
  }

  if (moves.length === 0) return null;
  return (
    <Inline>
      {moves.map((move, index) => (
        <Button
          key={move}
          grow
          kind={index === 0 && move !== 'cancel' ? 'solid' : 'outline'}
          tone={move === 'cancel' ? 'red' : 'green'}
          label={t(move)}
          disabled={isPending}
          onPress={() => make(move)}
        />
      ))}
    </Inline>
  );
}
