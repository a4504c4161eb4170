import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/src/theme';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that its siblings leave, and lets long text inside it shrink. */
  grow?: boolean;
}

const gapOf = (gap: NonNullable<Props['gap']>) => ({ gap: gap === 'none' ? 0 : space[gap] });

export function Column({ gap = 'md', grow, style, ...rest }: Props) {
  return <View style={[gapOf(gap), grow && layout.grow, style]} {...rest} />;
}

export function Inline({ gap = 'sm', grow, wrap, style, ...rest }: Props & { wrap?: boolean }) {
  return (
    <View style={[layout.inline, gapOf(gap), grow && layout.grow, wrap && layout.wrap, style]} {...rest} />
  );
}

export const layout = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1, minWidth: 0 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  centered: { alignItems: 'center', justifyContent: 'center' },
});
