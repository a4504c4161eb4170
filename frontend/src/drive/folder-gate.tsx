import { driveApi } from '@pabal/contract/drive';
import { driveErrors } from '@pabal/contract/drive/errors';
import type { Folder } from '@pabal/contract/drive/folders';
import { Redirect, usePathname } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { hasCode, hasStatus } from '@/src/api/api-error';
import { useApi } from '@/src/api/queries';
import { DetailScreen } from '@/src/components/screens/screen';
import { useUrlState } from '@/src/hooks/use-url-state';
import { OtherCompanyHint } from '@/src/orgs/company-switcher';
import { EndedShareScreen } from './ended-share-screen';
import { InvitedScreen } from './partners/invited-screen';
import { areaPaths, folderPath } from './places';
import { useDriveStrings } from './strings';
import { useHasPassed } from './use-has-passed';

interface Props {
  /** Someone who may not do this is taken to the folder's files. */
  needs?: Folder['actions'][number];
  children: (folder: Folder) => ReactNode;
}

/** Loads the route's folder. Once a partner's share has ended, it shows that and nothing from the cache. */
export function FolderGate({ needs, children }: Props) {
  const t = useDriveStrings();
  const area = usePathname().startsWith(areaPaths.fileroom) ? 'fileroom' : 'webdrive';
  const [id] = useUrlState('id');
  const query = useApi(driveApi.folder, { id });
  const { data: folder, dataUpdatedAt, error, refetch } = query;
  const isMissing = hasStatus(error, 404);
  const ownShare = useApi(driveApi.ownShare, { id }, { enabled: isMissing }).data;

  // If the server has let us in since the deadline, it is this device's clock that is wrong.
  const deadline = Date.parse(folder?.share?.expiresAt ?? '');
  const hasLapsed = useHasPassed(dataUpdatedAt <= deadline ? deadline : undefined);
  useEffect(() => void (hasLapsed && refetch()), [hasLapsed, refetch]);

  const isRevoked = hasCode(error, driveErrors.revoked);
  if (isRevoked || hasLapsed || hasCode(error, driveErrors.expired))
    return (
      <EndedShareScreen folderId={id} known={folder?.share} ending={isRevoked ? 'revoked' : 'expired'} />
    );
  if (isMissing && ownShare?.state === 'invited') return <InvitedScreen share={ownShare} />;
  if (folder && needs && !folder.actions.includes(needs)) return <Redirect href={folderPath(folder)} />;
  if (folder) return children(folder);
  return (
    <DetailScreen
      title={t(area)}
      back={areaPaths[area]}
      query={query}
      footer={isMissing && <OtherCompanyHint />}
    >
      {() => null}
    </DetailScreen>
  );
}
