import { driveApi } from '@pabal/contract/drive';
import type { Share } from '@pabal/contract/drive/shares';
import { previewsApi } from '@pabal/contract/previews';
import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { apiQuery, useApi } from '@/src/api/queries';
import { Button } from '@/src/components/button';
import { Card } from '@/src/components/card';
import { Screen } from '@/src/components/screens/screen';
import { Banner, EmptyState } from '@/src/components/states';
import { useAction } from '@/src/hooks/use-action';
import { useFormat } from '@/src/i18n/format';
import { areaPaths } from './places';
import { useDriveStrings } from './strings';

/** Drops every cached list and file of a share. Its folders' own records stay: offline, they tell that it has ended. */
function forgetShare(client: QueryClient, rootId: string) {
  for (const [queryKey] of client.getQueriesData({ queryKey: [driveApi.items.path] })) {
    const { folderId: id } = queryKey[1] as { folderId: string };
    const folder = client.getQueryData(apiQuery(driveApi.folder, { id }).queryKey);
    // A folder that was refused no longer says which share it was in.
    if (!folder || folder.rootId === rootId) client.removeQueries({ queryKey });
  }
  client.removeQueries({ queryKey: [driveApi.activity.path, { id: rootId }] });
  client.removeQueries({ queryKey: [previewsApi.details.path] });
}

interface Props {
  folderId: string;
  ending: 'expired' | 'revoked';
  /** The share as it was last read, for when the server cannot be reached. */
  known: Share | null | undefined;
}

export function EndedShareScreen({ folderId, ending, known }: Props) {
  const t = useDriveStrings();
  const format = useFormat();
  const client = useQueryClient();
  const share = useApi(driveApi.ownShare, { id: folderId }).data ?? known ?? undefined;
  const ask = useAction(driveApi.askForTime);
  const rootId = share?.folderId ?? folderId;
  useEffect(() => forgetShare(client, rootId), [client, rootId]);

  const facts = share && {
    host: share.hostName,
    name: share.invitedBy.name,
    day: share.expiresOn ? format.weekday(share.expiresOn) : '',
  };
  return (
    <Screen title={share?.folderName ?? t('webdrive')} back={areaPaths.webdrive} maxWidth={560}>
      <Card>
        <EmptyState
          tone="red"
          icon={ending === 'expired' ? 'hourglass-outline' : 'lock-closed-outline'}
          title={t(ending)}
          hint={facts && t(`${ending}Hint`, facts)}
        />
        {share?.actions.includes('askForTime') && (
          <Button
            icon="time-outline"
            label={t('askForTime')}
            busy={ask.isPending}
            onPress={() => ask.run({ id: share.id })}
          />
        )}
        {share?.moreTimeAskedAt ? <Banner icon="time-outline" text={t('askedForTime', facts)} /> : null}
      </Card>
    </Screen>
  );
}
