import { Text as NativeText, type TextProps } from 'react-native';
import { tones, typeScale, type Tone } from '@/src/theme';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  tone?: Tone;
  centered?: boolean;
}

export function Text({ variant = 'body', tone, centered, style, ...rest }: Props) {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        typeScale[variant],
        tone && { color: tones[tone].ink },
        centered && { textAlign: 'center' },
        style,
      ]}
      {...rest}
    />
  );
}
