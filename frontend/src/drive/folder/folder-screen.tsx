import type { Folder } from '@pabal/contract/drive/folders';
import { ScrollView, StyleSheet, View } from 'react-native';
import { layout } from '@/src/components/layout';
import { useIsWide } from '@/src/hooks/use-is-wide';
import { palette, space } from '@/src/theme';
import { RecentActivity } from '../activity/recent-activity';
import { FolderGate } from '../folder-gate';
import { PartnersSection } from '../partners/partners-section';
import { TermsCard } from '../partners/terms-card';
import { FileRoomView } from './file-room';
import { FolderContent } from './folder-content';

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

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  side: { flexGrow: 0, flexShrink: 0, width: 330, borderLeftWidth: 1, borderLeftColor: palette.rule },
  sideContent: { gap: space.lg, padding: space.lg },
});
