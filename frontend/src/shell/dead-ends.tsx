import { router, type ErrorBoundaryProps } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { EmptyState, ErrorState } from '@/src/components/states';
import { usePageTitle } from '@/src/hooks/use-page-title';
import { palette } from '@/src/theme';
import { useStrings } from './strings';

export function NotFoundScreen() {
  const t = useStrings();
  usePageTitle(t('notFound'));
  return (
    <View style={styles.page}>
      <EmptyState
        icon="compass-outline"
        title={t('notFound')}
        action={{ label: t('goHome'), onPress: () => router.replace('/') }}
      />
    </View>
  );
}

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  return (
    <View style={styles.page}>
      <ErrorState error={error} onRetry={retry} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', backgroundColor: palette.page },
});
