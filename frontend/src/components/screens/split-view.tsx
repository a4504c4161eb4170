import { router } from 'expo-router';
import { createContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsWide } from '@/src/hooks/use-is-wide';
import { mayLeave } from '@/src/hooks/use-leave-guard';
import { useUrlState } from '@/src/hooks/use-url-state';
import { useCommon } from '@/src/i18n/common';
import { palette } from '@/src/theme';
import type { IconName } from '../icon';
import { layout } from '../layout';
import { EmptyState } from '../states';

/** True inside a detail that has its list beside it, and so needs no back button. */
export const BesideList = createContext(false);

/** The open record of the list at `path`. A phone opens it as a screen; a PC keeps the list in place. */
export function useSelection(path: string) {
  const isWide = useIsWide();
  const [selectedId, setSelectedId] = useUrlState('id');

  function select(id: string) {
    if (!isWide) router.push(`${path}/${id}`);
    else if (id !== selectedId) void mayLeave().then((agreed) => agreed && setSelectedId(id));
  }

  return { selectedId, select };
}

interface Props {
  list: ReactNode;
  detail: (id: string) => ReactNode;
  icon: IconName;
}

/** Serves both `index.tsx` and `[id].tsx` of a route folder. Nothing selects itself: opening writes a receipt. */
export function SplitView({ list, detail, icon }: Props) {
  const t = useCommon();
  const isWide = useIsWide();
  const [id] = useUrlState('id');

  return (
    <View style={styles.split}>
      {(isWide || !id) && <View style={isWide ? styles.list : layout.grow}>{list}</View>}
      {id ? (
        <View key={id} style={layout.grow}>
          <BesideList value={isWide}>{detail(id)}</BesideList>
        </View>
      ) : (
        isWide && (
          <View style={[layout.grow, layout.centered]}>
            <EmptyState icon={icon} title={t('pickFromList')} />
          </View>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  split: { flex: 1, flexDirection: 'row' },
  list: { width: 380, borderRightWidth: 1, borderRightColor: palette.rule },
});
