import { useState } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  hoverStyle?: StyleProp<ViewStyle>;
  onPress?: () => unknown;
  'aria-current'?: boolean;
}

// On the web, Pressable answers Space only on buttons, and leaves Enter on a link to an anchor that is not there.
const missedKeys: Partial<Record<string, string>> = {
  link: 'Enter',
  checkbox: ' ',
  radio: ' ',
  switch: ' ',
  tab: ' ',
};

function keyboardProps({ role = 'button', disabled, onPress }: TouchableProps) {
  if (Platform.OS !== 'web' || disabled) return {};
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== missedKeys[role]) return;
      event.preventDefault();
      onPress?.();
    },
  };
}

/** Everything that can be tapped: it has a role, and shows hover, press and disabled states. */
export function Touchable({ style, hoverStyle = styles.hovered, onPress, ...rest }: TouchableProps) {
  const [isHovered, setIsHovered] = useState(false);
  return (
    <Pressable
      role="button"
      // A phone's screen reader knows no "current".
      aria-selected={Platform.OS === 'web' ? undefined : rest['aria-current']}
      onPress={() => void onPress?.()}
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      style={({ pressed }) => [
        style,
        isHovered && hoverStyle,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
      {...keyboardProps({ ...rest, onPress })}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  hovered: { opacity: 0.92 },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
