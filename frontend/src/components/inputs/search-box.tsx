import debounce from 'lodash/debounce';
import { useEffect, useState } from 'react';
import { useCommon } from '@/src/i18n/common';
import { TextBox } from './text-box';

const PAUSE_MS = 150;
const MAX_LENGTH = 100;

export interface SearchProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

/** Reports what was typed once typing pauses. */
export function SearchBox({ label, value, onChange }: SearchProps) {
  const t = useCommon();
  // While someone types, the box shows their text, which is ahead of `value`.
  const [typed, setTyped] = useState<string>();
  const [afterPause] = useState(() => debounce((report: () => void) => report(), PAUSE_MS));
  useEffect(() => () => afterPause.cancel(), [afterPause]);

  function type(text: string) {
    setTyped(text);
    afterPause(() => onChange(text));
  }

  function settle() {
    afterPause.flush();
    setTyped(undefined);
  }

  function clear() {
    type('');
    settle();
  }

  return (
    <TextBox
      hideLabel
      label={label}
      placeholder={label}
      role="searchbox"
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_LENGTH}
      icon="search"
      value={typed ?? value}
      onChange={type}
      onBlur={settle}
      button={Boolean(typed ?? value) && { icon: 'close-circle', label: t('clear'), onPress: clear }}
    />
  );
}
