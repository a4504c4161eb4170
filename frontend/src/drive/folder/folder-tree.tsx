import { driveApi } from '@pabal/contract/drive';
import type { TreeNode } from '@pabal/contract/drive/folders';
import groupBy from 'lodash/groupBy';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Collapsible from 'react-native-collapsible';
import { useApi } from '@/src/api/queries';
import { Icon } from '@/src/components/icon';
import { Inline, layout } from '@/src/components/layout';
import { Loaded } from '@/src/components/states';
import { Text } from '@/src/components/text';
import { Touchable } from '@/src/components/touchable';
import { corner, palette, space, TOUCH_SIZE } from '@/src/theme';
import { useStrings } from './strings';

interface TreeProps {
  chosenId: string | undefined;
  onChoose: (id: string) => void;
  /** Folders that start unfolded, besides the top. */
  unfoldedIds: string[];
}

function Branch({
  node,
  childrenOf,
  ...tree
}: TreeProps & { node: TreeNode; childrenOf: Record<string, TreeNode[]> }) {
  const t = useStrings();
  const { id, parentId, name, privateTo } = node;
  const [toggledTo, setIsOpen] = useState<boolean>();
  const isOpen = toggledTo ?? (!parentId || tree.unfoldedIds.includes(id));
  const children = (childrenOf[id] ?? []).map((child) => (
    <Branch key={child.id} {...tree} node={child} childrenOf={childrenOf} />
  ));
  const isChosen = id === tree.chosenId;

  return (
    <View>
      <Inline gap="none" style={[styles.line, isChosen && styles.chosen]}>
        <Touchable
          aria-current={isChosen}
          onPress={() => tree.onChoose(id)}
          style={[layout.inline, layout.grow, styles.name]}
        >
          <Icon name={isChosen ? 'folder-open' : 'folder-outline'} tone={isChosen ? 'green' : 'amber'} />
          <View style={layout.grow}>
            <Text numberOfLines={1} tone={isChosen ? 'green' : undefined}>
              {name}
            </Text>
            {privateTo ? <Text variant="meta">{t('onlyFor', { name: privateTo })}</Text> : null}
          </View>
        </Touchable>
        {children.length > 0 && (
          <Touchable
            aria-label={t('subfoldersOf', { name })}
            aria-expanded={isOpen}
            onPress={() => setIsOpen(!isOpen)}
            style={[layout.centered, styles.fold]}
          >
            <Icon name={isOpen ? 'chevron-down' : 'chevron-forward'} size={16} />
          </Touchable>
        )}
      </Inline>
      {/* A Collapsible that mounts open has no height, so it takes over at the first toggle. */}
      {isOpen && toggledTo === undefined ? (
        <View style={styles.below}>{children}</View>
      ) : (
        <Collapsible collapsed={!isOpen} duration={150} renderChildrenCollapsed={false} style={styles.below}>
          {children}
        </Collapsible>
      )}
    </View>
  );
}

interface Props extends TreeProps {
  root: { id: string; name: string };
  /** Folders to leave out, with all that is below them. */
  hiddenIds?: string[];
}

export function FolderTree({ root, hiddenIds = [], ...tree }: Props) {
  return (
    <Loaded query={useApi(driveApi.tree, { id: root.id })}>
      {({ folders }) => (
        <Branch
          {...tree}
          node={{ ...root, parentId: null, privateTo: null }}
          childrenOf={groupBy(
            folders.filter(({ id }) => !hiddenIds.includes(id)),
            'parentId',
          )}
        />
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  line: { borderRadius: corner.md },
  chosen: { backgroundColor: palette.picked },
  name: { minHeight: TOUCH_SIZE, gap: space.sm, paddingHorizontal: space.md, borderRadius: corner.md },
  fold: { width: TOUCH_SIZE, height: TOUCH_SIZE, borderRadius: corner.md },
  below: { paddingLeft: space.sm },
});
