import { driveApi } from '@pabal/contract/drive';
import type { Folder } from '@pabal/contract/drive/folders';
import type { DriveItem } from '@pabal/contract/drive/items';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { messageOf } from '@/src/api/api-error';
import { call } from '@/src/api/client';
import { Button } from '@/src/components/button';
import { Dialog } from '@/src/components/overlays/dialog';
import { confirm } from '@/src/components/overlays/prompts';
import { toast } from '@/src/components/overlays/toasts';
import { Banner } from '@/src/components/states';
import { useRefresh } from '@/src/hooks/use-action';
import { wayTo } from '../places';
import { FolderTree } from './folder-tree';
import { nameOrCount } from './names';
import { PlacePicker, rootOf } from './place-picker';
import { translate, useStrings } from './strings';

/** Names the outsiders who would gain or lose something, and moves only if the host agrees. */
async function moveIfAgreed(move: { ids: string[]; folderId: string }) {
  const effects = await call(driveApi.checkMove, move);
  const text = (['gaining', 'losing'] as const)
    .filter((effect) => effects[effect].length > 0)
    .map((effect) => translate(effect, { names: effects[effect].join(', ') }))
    .join('\n\n');
  const agreed =
    !text ||
    (await confirm({
      icon: 'people-outline',
      title: translate('accessChanges'),
      text,
      action: translate('move'),
    }));
  if (agreed) await call(driveApi.moveItems, move);
  return agreed;
}

interface Props {
  from: Folder;
  items: DriveItem[];
  onClose: (hasMoved: boolean) => void;
}

export function MoveDialog({ from, items, onClose }: Props) {
  const t = useStrings();
  const refresh = useRefresh();
  const [{ root, folderId }, setTarget] = useState({ root: rootOf(from), folderId: from.id });
  const ids = items.map((item) => item.id);
  const move = useMutation({
    mutationFn: moveIfAgreed,
    onSuccess(hasMoved) {
      if (!hasMoved) return;
      refresh();
      toast(t('moved'));
      onClose(true);
    },
  });

  return (
    <Dialog
      title={t('moveTitle', { what: nameOrCount(items) })}
      onClose={() => onClose(false)}
      footer={
        <>
          {move.error && <Banner tone="red" icon="alert-circle-outline" text={messageOf(move.error)} />}
          <Button
            label={t('moveHere')}
            busy={move.isPending}
            disabled={items.every((item) => item.folderId === folderId)}
            onPress={() => move.mutate({ ids, folderId })}
          />
        </>
      }
    >
      <PlacePicker
        from={from}
        value={root}
        onChange={(place) => setTarget({ root: place, folderId: place.id })}
      >
        <FolderTree
          key={root.id}
          root={root}
          hiddenIds={ids}
          unfoldedIds={wayTo(from).map(({ id }) => id)}
          chosenId={folderId}
          onChoose={(id) => setTarget({ root, folderId: id })}
        />
      </PlacePicker>
    </Dialog>
  );
}
