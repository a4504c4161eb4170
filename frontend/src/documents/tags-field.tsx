import { useState } from 'react';
import { Chip, ChipGroup } from '@/src/components/inputs/chips';
import { fieldOf } from '@/src/components/inputs/fields';
import type { InputProps } from '@/src/components/inputs/labelled';
import { keypads, TextBox } from '@/src/components/inputs/text-box';
import { Column } from '@/src/components/layout';
import { useCommon } from '@/src/i18n/common';
import { useStrings } from './strings';
import { useTagSuggestions } from './use-tag-suggestions';

const MOST_SUGGESTED = 5;

const tagsIn = (parts: string[]) => parts.map((part) => part.replace(/^[\s#]+/, '').trim()).filter(Boolean);

function TagsInput({ value = [], onChange, label, error }: InputProps<string[]>) {
  const t = useStrings();
  const common = useCommon();
  // What is still being typed is already the value's last tag, so that saving never loses it.
  const [typed, setTyped] = useState('');
  const [unfinished] = tagsIn([typed]);
  const finished = unfinished ? value.slice(0, -1) : value;
  const suggested = useTagSuggestions(unfinished ?? '').data?.items.filter((tag) => !finished.includes(tag));

  function update(tags: string[], stillTyping = '') {
    setTyped(stillTyping);
    onChange([...new Set(tags), ...tagsIn([stillTyping])]);
  }

  function type(text: string) {
    const parts = text.split(',');
    update([...finished, ...tagsIn(parts.slice(0, -1))], parts.at(-1));
  }

  return (
    <Column gap="none">
      <TextBox
        {...keypads.verbatim}
        label={label}
        error={error}
        placeholder={t('tagsPlaceholder')}
        blurOnSubmit={false}
        value={typed}
        onChange={type}
        onSubmit={() => update(value)}
      />
      <ChipGroup>
        {finished.map((tag) => (
          <Chip
            key={tag}
            chosen
            aria-label={common('remove', { name: tag })}
            label={tag}
            trailingIcon="close"
            onPress={() =>
              update(
                finished.filter((other) => other !== tag),
                typed,
              )
            }
          />
        ))}
        {suggested?.slice(0, MOST_SUGGESTED).map((tag) => (
          <Chip
            key={tag}
            aria-label={t('addTag', { tag })}
            icon="add"
            label={tag}
            onPress={() => update([...finished, tag])}
          />
        ))}
      </ChipGroup>
    </Column>
  );
}

export const TagsField = fieldOf(TagsInput);
