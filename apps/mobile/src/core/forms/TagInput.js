import { normalizeSearchText } from '@podmoga/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, Column, IconButton, Text } from '../components/index.js';
import { Input } from './TextField.js';

const MAX_SHOWN_SUGGESTIONS = 10;

function includesTag(tags, tag) {
  return tags.some((other) => normalizeSearchText(other) === normalizeSearchText(tag));
}

/**
 * Edits a list of short texts, chosen from `suggestions` or typed. Commas separate typed tags, and
 * text that is left in the input is added when the input loses focus.
 * @param {{value: string[], onChange: (tags: string[]) => void, label: string,
 *   suggestions?: string[], placeholder?: string, maxCount?: number, maxLength?: number}} props
 * @returns {import('react').ReactNode}
 */
export function TagInput({
  value: tags,
  onChange,
  label,
  suggestions = [],
  placeholder,
  maxCount = Infinity,
  maxLength,
}) {
  const { t } = useTranslation('ui');
  const [text, setText] = useState('');
  const isFull = tags.length >= maxCount;
  const shownSuggestions = suggestions
    .filter((suggestion) => !includesTag(tags, suggestion))
    .filter((suggestion) => normalizeSearchText(suggestion).includes(normalizeSearchText(text)))
    .slice(0, MAX_SHOWN_SUGGESTIONS);

  function addTags(newTags) {
    const nextTags = [...tags];
    for (const tag of newTags) {
      if (tag && nextTags.length < maxCount && !includesTag(nextTags, tag)) {
        nextTags.push(tag);
      }
    }
    setText('');
    onChange(nextTags);
  }

  function addTypedTags() {
    if (text) {
      addTags(text.split(',').map((part) => part.trim().replace(/\s+/g, ' ')));
    }
  }

  return (
    <Column gap="sm">
      {tags.length > 0 && (
        <ChipRow wrap>
          {tags.map((tag) => (
            <Chip
              key={tag}
              role="button"
              aria-label={t('form.remove', { value: tag })}
              label={tag}
              selected
              trailingIcon="close"
              onPress={() => onChange(tags.filter((other) => other !== tag))}
            />
          ))}
        </ChipRow>
      )}
      {isFull ? (
        <Text variant="secondary" tone="secondary">
          {t('form.tagLimit', { limit: maxCount })}
        </Text>
      ) : (
        <Input
          aria-label={label}
          value={text}
          placeholder={placeholder}
          maxLength={maxLength}
          enterKeyHint="done"
          submitBehavior="submit"
          onChangeText={setText}
          onSubmitEditing={addTypedTags}
          onBlur={addTypedTags}
          trailing={
            <IconButton icon="add" tone="primary" label={t('form.add')} onPress={addTypedTags} />
          }
        />
      )}
      {!isFull && shownSuggestions.length > 0 && (
        <ChipRow wrap>
          {shownSuggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              icon="add"
              label={suggestion}
              onPress={() => addTags([suggestion])}
            />
          ))}
        </ChipRow>
      )}
    </Column>
  );
}
