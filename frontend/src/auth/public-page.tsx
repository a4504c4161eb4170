import { router } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useSignIn } from '@/src/api/session';
import { Backdrop, Brand } from '@/src/components/brand';
import { Button } from '@/src/components/button';
import { Card } from '@/src/components/card';
import { Column, layout } from '@/src/components/layout';
import { ScrollArea } from '@/src/components/scroll-area';
import { Text } from '@/src/components/text';
import { usePageTitle } from '@/src/hooks/use-page-title';
import { corner, palette, space } from '@/src/theme';
import { LanguageChoice } from './language-choice';
import { useNextPath, withNext } from './next-path';
import { useStrings } from './strings';

interface Props {
  title: string;
  text?: string;
  /** Other places to go, under the card. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen that needs no sign-in. */
export function PublicPage({ title, text, footer, children }: Props) {
  const scroller = useRef<ScrollView>(null);
  usePageTitle(title);
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={styles.page}>
      <Backdrop />
      <SafeAreaView style={layout.grow}>
        <ScrollArea scroller={scroller} contentContainerStyle={styles.content}>
          <Brand size={48} />
          <Card style={[styles.column, styles.card]}>
            <Column gap="xs">
              <Text variant="title" role="heading">
                {title}
              </Text>
              {text ? <Text style={styles.soft}>{text}</Text> : null}
            </Column>
            {children}
          </Card>
          {footer ? <View style={styles.column}>{footer}</View> : null}
          <LanguageChoice hideLabel />
        </ScrollArea>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

/** Leads to sign-in, or into the app for someone who is signed in. */
export function WayBack() {
  const t = useStrings();
  const next = useNextPath();
  return useSignIn() ? (
    <Button kind="quiet" label={t('backToApp')} onPress={() => router.replace(next)} />
  ) : (
    <Button
      kind="quiet"
      label={t('backToSignIn')}
      onPress={() => router.dismissTo(withNext('/sign-in', next))}
    />
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.lg, padding: space.lg },
  column: { width: '100%', maxWidth: 420, gap: space.xs },
  card: { gap: space.lg, padding: space.xl, borderRadius: corner.xl },
  soft: { color: palette.inkSoft },
});
