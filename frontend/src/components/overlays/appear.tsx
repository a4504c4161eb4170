import type { ViewProps } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

// Reanimated skips this under the system's reduced-motion setting.
const entering = FadeInDown.duration(160);

export function Appear(props: ViewProps) {
  return <Animated.View entering={entering} {...props} />;
}
