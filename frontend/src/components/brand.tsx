import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { useCommon } from '@/src/i18n/common';
import { tones } from '@/src/theme';
import { markStrokes, markStrokeWidth } from '@/src/theme/mark';
import { Inline } from './layout';
import { Text } from './text';

export function Brand({ size = 32, markOnly }: { size?: number; markOnly?: boolean }) {
  const t = useCommon();
  return (
    <Inline>
      <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
        <Path
          d={markStrokes.join('')}
          fill="none"
          stroke={tones.green.ink}
          strokeWidth={markStrokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      {!markOnly && <Text variant={size > 40 ? 'title' : 'screenTitle'}>{t('appName')}</Text>}
    </Inline>
  );
}

const pools = [
  { x: '0%', y: '4%', color: '#00FFFF', strength: 0.1 },
  { x: '100%', y: '16%', color: '#00C8FF', strength: 0.06 },
  { x: '96%', y: '96%', color: '#FF0044', strength: 0.09 },
];

/** The faint pools of colour behind every page. */
export function Backdrop() {
  const id = useId().replace(/\W/g, '');
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <Svg width="100%" height="100%">
        <Defs>
          {pools.map(({ color, strength }, index) => (
            <RadialGradient key={color} id={`${id}${index}`}>
              <Stop offset="0" stopColor={color} stopOpacity={strength} />
              <Stop offset="1" stopColor={color} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {pools.map(({ x, y, color }, index) => (
          <Circle key={color} cx={x} cy={y} r={340} fill={`url(#${id}${index})`} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ backdrop: { overflow: 'hidden', pointerEvents: 'none' } });
