import { driveApi } from '@pabal/contract/drive';
import type { Folder } from '@pabal/contract/drive/folders';
import { router } from 'expo-router';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useApi } from '@/src/api/queries';
import { Chip } from '@/src/components/inputs/chips';
import { layout } from '@/src/components/layout';
import { Dialog } from '@/src/components/overlays/dialog';
import { DetailScreen } from '@/src/components/screens/screen';
import { useIsWide } from '@/src/hooks/use-is-wide';
import { palette, space } from '@/src/theme';
import { folderPath, rootNameOf, wayTo } from '../places';
import { useDriveStrings } from '../strings';
import { FolderContent } from './folder-content';
import { FolderTree } from './folder-tree';
import { useStrings } from './strings';

/** A folder of the file room, with the tree beside it on a PC and behind a chip on a phone. */
export function FileRoomView({ folder }: { folder: Folder }) {
  const t = useStrings();
  const isWide = useIsWide();
  const [isTreeOpen, setIsTreeOpen] = useState(false);

  function open(id: string) {
    setIsTreeOpen(false);
    if (id !== folder.id) router.push(folderPath({ ...folder, id }));
  }

  const tree = (
    <FolderTree
      root={{ id: folder.rootId, name: rootNameOf(folder) }}
      unfoldedIds={wayTo(folder).map(({ id }) => id)}
      chosenId={folder.id}
      onChoose={open}
    />
  );
  return (
    <View style={styles.panes}>
      {isWide && (
        <ScrollView
          role="navigation"
          aria-label={t('folders')}
          style={styles.tree}
          contentContainerStyle={styles.treeContent}
        >
          {tree}
        </ScrollView>
      )}
      <View style={layout.grow}>
        <FolderContent
          folder={folder}
          chip={
            !isWide && (
              <Chip icon="git-branch-outline" label={t('folders')} onPress={() => setIsTreeOpen(true)} />
            )
          }
        />
      </View>
      {isTreeOpen && (
        <Dialog title={t('folders')} onClose={() => setIsTreeOpen(false)}>
          {tree}
        </Dialog>
      )}
    </View>
  );
}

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
  tree: { flexGrow: 0, flexShrink: 0, width: 260, borderRightWidth: 1, borderRightColor: palette.rule },
  treeContent: { padding: space.md },
});
