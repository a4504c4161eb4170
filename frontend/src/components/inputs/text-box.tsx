import { use, useState } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useIsWide } from '@/src/hooks/use-is-wide';
import { palette, space, tones, TOUCH_SIZE } from '@/src/theme';
import { IconButton, type Action } from '../button';
import { Icon, type IconName } from '../icon';
import { TypingContext } from '../overlays/modal-frame';
import { fieldBox, fieldText, Labelled, type InputProps } from './labelled';

interface Props extends Omit<InputProps<string>, 'value'>, Omit<TextInputProps, 'value' | 'onChange'> {
  value: string | null | undefined;
  icon?: IconName;
  button?: (Action & { icon: IconName }) | false;
  /** Enter, unless Hangul is still being composed. A multiline box takes Enter as a new line. */
  onSubmit?: () => void;
}

export function TextBox({
  label,
  hint,
  error,
  hideLabel,
  value,
  onChange,
  icon,
  button,
  onSubmit,
  onBlur,
  style,
  ...rest
}: Props) {
  const [isFocused, setIsFocused] = useState(false);
  const isWide = useIsWide();
  const reportTyping = use(TypingContext);
  return (
    <Labelled label={label} hint={hint} error={error} hideLabel={hideLabel}>
      <View style={styles.frame}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value ?? ''}
          onChangeText={(text) => {
            reportTyping?.(true);
            onChange(text);
          }}
          onSubmitEditing={rest.multiline ? undefined : onSubmit}
          // On a phone, Enter also puts the keyboard away. On a PC the focus stays.
          blurOnSubmit={isWide ? false : undefined}
          // iOS leaves a box that scrolls by itself under the keyboard, so this one grows.
          scrollEnabled={!rest.multiline}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          placeholderTextColor={palette.inkFaint}
          selectionColor={tones.green.ink}
          keyboardAppearance="dark"
          style={[
            fieldBox(error),
            fieldText(isWide),
            isFocused && styles.focused,
            rest.multiline && styles.multiline,
            icon && styles.afterIcon,
            button && styles.beforeButton,
            style,
          ]}
          {...rest}
        />
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} size={16} />
          </View>
        )}
        {button && (
          <View style={styles.button}>
            <IconButton plain {...button} />
          </View>
        )}
      </View>
    </Labelled>
  );
}

/** Props that give a text box the right keypad. */
export const keypads = {
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  decimal: { inputMode: 'decimal' },
  verbatim: { autoCapitalize: 'none', autoCorrect: false },
} as const;

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  focused: { borderColor: tones.green.ink },
  multiline: { minHeight: 112, paddingTop: space.md, paddingBottom: space.md, textAlignVertical: 'top' },
  icon: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  afterIcon: { paddingLeft: 36 },
  button: { position: 'absolute', right: 0 },
  beforeButton: { paddingRight: TOUCH_SIZE },
});
