import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { palette, tones, type Tone } from '@/src/theme';
import { layout } from './layout';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export function Icon({ name, size = 18, tone, color = palette.inkSoft }: Props & { color?: string }) {
  return <Ionicons aria-hidden name={name} size={size} color={tone ? tones[tone].ink : color} />;
}

export const tintedCircle = (size: number, tone: Tone) => ({
  width: size,
  height: size,
  borderRadius: size / 2,
  borderWidth: 1,
  borderColor: tones[tone].edge,
  backgroundColor: tones[tone].wash,
});

export function IconCircle({ name, size = 32, tone = 'green' }: Props) {
  return (
    <View style={[layout.centered, tintedCircle(size, tone)]}>
      <Icon name={name} size={size / 2} tone={tone} />
    </View>
  );
}
