import { driveApi } from '@pabal/contract/drive';
import { router } from 'expo-router';
import { useList } from '@/src/api/queries';
import { useIdentity } from '@/src/api/session';
import { Tabs } from '@/src/components/inputs/chips';
import { useUrlChoice } from '@/src/hooks/use-url-state';
import { useDriveStrings } from '../strings';
import { FolderList } from './folder-list';
import { ShareList } from './share-list';
import { useStrings } from './strings';

const staffBoxes = ['ours', 'received', 'deleted'] as const;
const adminBoxes = ['ours', 'received', 'company', 'deleted'] as const;

function StaffDrive({ title, isAdmin }: { title: string; isAdmin: boolean }) {
  const t = useStrings();
  const boxes = isAdmin ? adminBoxes : staffBoxes;
  const [box, setBox] = useUrlChoice('box', boxes);
  const waiting = useList(driveApi.shares, { box: 'received', q: '' }).items?.filter(
    (share) => share.state === 'invited' || share.hasNews,
  );

  const tabs = boxes.map((value) => ({
    value,
    label: t(value),
    count: value === 'received' ? waiting?.length : undefined,
  }));
  const frame = {
    title,
    add: { label: t('add'), onPress: () => router.push('/drive/new') },
    tabs: <Tabs options={tabs} value={box} onChange={setBox} />,
  };
  return box === 'ours' || box === 'deleted' ? (
    <FolderList key={box} {...frame} trashed={box === 'deleted'} />
  ) : (
    <ShareList key={box} {...frame} box={box} />
  );
}

export function DriveScreen() {
  const t = useStrings();
  const title = useDriveStrings()('webdrive');
  const { role } = useIdentity().member;
  return role === 'external' ? (
    <ShareList title={t('received')} box="received" />
  ) : (
    <StaffDrive title={title} isAdmin={role === 'admin'} />
  );
}
