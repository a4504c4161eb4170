import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EnrichedTextInputInstance, OnChangeStateEvent } from 'react-native-enriched-html';
import { fieldOf } from '@/src/components/inputs/fields';
import { fieldBox, fieldText, Labelled, type InputProps } from '@/src/components/inputs/labelled';
import { Loaded } from '@/src/components/states';
import { useIsWide } from '@/src/hooks/use-is-wide';
import { space, tones } from '@/src/theme';
import { EditorFrame } from './editor-frame';
import { useRichTextLibrary, type RichTextLibrary } from './library';
import { libraryHtml } from './library-html';
import { bodyStyle, htmlStyle } from './look';
import { Toolbar } from './toolbar';

const hasText = (html: string) => html.replace(/<[^>]*>/g, '').trim() !== '';

function Editor({
  library: { EnrichedTextInput },
  label,
  error,
  value,
  onChange,
}: InputProps<string> & { library: RichTextLibrary }) {
  const input = useRef<EnrichedTextInputInstance>(null);
  const [initial] = useState(() => libraryHtml(value));
  const [state, setState] = useState<OnChangeStateEvent>();
  const [isFocused, setIsFocused] = useState(false);
  // While it starts, the editor reports an empty text and then its own spelling of the given one.
  const isTouched = useRef(false);

  return (
    <View style={[fieldBox(error), styles.box, isFocused && styles.focused]}>
      <Toolbar
        state={state}
        onCommand={(command) => {
          isTouched.current = true;
          input.current?.[command]();
        }}
      />
      <EditorFrame label={label}>
        <EnrichedTextInput
          ref={input}
          accessibilityLabel={label}
          defaultValue={initial}
          scrollEnabled={false}
          cursorColor={tones.green.ink}
          htmlStyle={htmlStyle}
          style={{ ...bodyStyle, ...fieldText(useIsWide()), minHeight: 180, padding: space.md }}
          onFocus={() => {
            isTouched.current = true;
            setIsFocused(true);
          }}
          onBlur={() => setIsFocused(false)}
          onChangeState={({ nativeEvent }) => setState(nativeEvent)}
          onChangeHtml={({ nativeEvent: { value: html } }) => {
            if (isTouched.current) onChange(hasText(html) ? html : '');
          }}
        />
      </EditorFrame>
    </View>
  );
}

function RichTextBox(props: InputProps<string>) {
  return (
    <Labelled {...props}>
      <Loaded query={useRichTextLibrary()}>{(library) => <Editor library={library} {...props} />}</Loaded>
    </Labelled>
  );
}

export const RichTextField = fieldOf(RichTextBox);

const styles = StyleSheet.create({
  box: { paddingLeft: 0, paddingRight: 0 },
  focused: { borderColor: tones.green.ink },
});
