import { driveApi } from '@pabal/contract/drive';
import type { Folder } from '@pabal/contract/drive/folders';
import { router } from 'expo-router';
import { useList } from '@/src/api/queries';
import { Section } from '@/src/components/card';
import { InlineList } from '@/src/components/screens/list-screen';
import { rootPath } from '../places';
import { ActivityStep } from './activity-row';
import { useStrings } from './strings';

const SHOWN = 10;

export function RecentActivity({ folder }: { folder: Folder }) {
  const t = useStrings();
  const list = useList(driveApi.activity, { id: folder.rootId, limit: SHOWN });
  return (
    <Section
      title={t('activity')}
      action={{ label: t('seeAll'), onPress: () => router.push(rootPath(folder, 'activity')) }}
    >
      <InlineList
        joined
        list={{ ...list, hasMore: false }}
        empty={{ icon: 'pulse-outline', title: t('none'), hint: t('noneHint') }}
        renderItem={(row) => <ActivityStep row={row} isLast={row === list.items?.at(-1)} />}
      />
    </Section>
  );
}
