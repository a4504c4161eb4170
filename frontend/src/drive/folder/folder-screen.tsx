import { driveApi } from '@pabal/contract/drive';
import type { Folder } from '@pabal/contract/drive/folders';
import { router } from 'expo-router';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useApi } from '@/src/api/queries';
import { layout } from '@/src/components/layout';
import { DetailScreen } from '@/src/components/screens/screen';
import { useIsWide } from '@/src/hooks/use-is-wide';
import { palette, space } from '@/src/theme';
import { RecentActivity } from '../activity/recent-activity';
import { FolderGate } from '../folder-gate';
import { PartnersSection } from '../partners/partners-section';
import { TermsCard } from '../partners/terms-card';
import { folderPath, rootNameOf, wayTo } from '../places';
import { useDriveStrings } from '../strings';
import { FolderContent } from './folder-content';
import { FolderTree } from './folder-tree';
import { useStrings } from './strings';

function SharedFolderView({ folder }: { folder: Folder }) {
  const isWide = useIsWide();
  const sharing = folder.share ? (
    <TermsCard share={folder.share} partnersSeeAll={folder.partnersSeeAll} />
  ) : (
    <PartnersSection folder={folder} />
  );

  return (
    <View style={styles.panes}>
      <View style={layout.grow}>
        <FolderContent folder={folder} intro={!isWide && !folder.parentId && sharing} />
      </View>
      {isWide && (
        <ScrollView role="complementary" style={styles.side} contentContainerStyle={styles.sideContent}>
          {sharing}
          <RecentActivity folder={folder} />
        </ScrollView>
      )}
    </View>
  );
}

function FileRoomView({ folder }: { folder: Folder }) {
  const t = useStrings();
  return (
    <View style={styles.panes}>
      {useIsWide() && (
        <ScrollView
          role="navigation"
          aria-label={t('folders')}
          style={styles.tree}
          contentContainerStyle={styles.treeContent}
        >
          <FolderTree
            root={{ id: folder.rootId, name: rootNameOf(folder) }}
            unfoldedIds={wayTo(folder).map(({ id }) => id)}
            chosenId={folder.id}
            onChoose={(id) => id !== folder.id && router.push(folderPath({ ...folder, id }))}
          />
        </ScrollView>
      )}
      <View style={layout.grow}>
        <FolderContent folder={folder} />
      </View>
    </View>
  );
}

export const FolderScreen = () => (
  <FolderGate>
    {(folder) =>
      folder.area === 'webdrive' ? (
        <SharedFolderView key={folder.id} folder={folder} />
      ) : (
        <FileRoomView key={folder.id} folder={folder} />
      )
    }
  </FolderGate>
);

export function FileRoomScreen() {
  const t = useDriveStrings();
  const query = useApi(driveApi.fileRoom, {});
  if (query.data) return <FileRoomView folder={query.data} />;
  return (
    <DetailScreen title={t('fileroom')} query={query}>
      {() => null}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  side: { flexGrow: 0, flexShrink: 0, width: 330, borderLeftWidth: 1, borderLeftColor: palette.rule },
  sideContent: { gap: space.lg, padding: space.lg },
  tree: { flexGrow: 0, flexShrink: 0, width: 260, borderRightWidth: 1, borderRightColor: palette.rule },
  treeContent: { padding: space.md },
});
