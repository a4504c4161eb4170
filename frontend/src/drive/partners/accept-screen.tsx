import { driveApi } from '@pabal/contract/drive';
import { useMutation } from '@tanstack/react-query';
import { Redirect } from 'expo-router';
import { useEffect } from 'react';
import { call } from '@/src/api/client';
import { DetailScreen } from '@/src/components/screens/screen';
import { useUrlState } from '@/src/hooks/use-url-state';
import { areaPaths, folderPath } from '../places';
import { useStrings } from './strings';

async function acceptIfInvited(id: string) {
  const share = await call(driveApi.share, { id });
  const isHost = share.actions.includes('change');
  return share.state === 'invited' && !isHost ? call(driveApi.acceptShare, { id }) : share;
}

/** Accepts a share as the signed-in member and gives way to its folder, which tells if the share has ended. */
export function AcceptScreen() {
  const t = useStrings();
  const [id] = useUrlState('id');
  const { data, error, mutate } = useMutation({ mutationFn: acceptIfInvited });
  useEffect(() => mutate(id), [mutate, id]);

  return (
    <DetailScreen
      title={t('opening')}
      back={areaPaths.webdrive}
      query={{ data, error, refetch: () => mutate(id) }}
    >
      {(share) => <Redirect href={folderPath({ area: 'webdrive', id: share.folderId })} />}
    </DetailScreen>
  );
}
