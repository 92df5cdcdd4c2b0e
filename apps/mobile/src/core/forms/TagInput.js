import { normalizeSearchText } from '@podmoga/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, Column, IconButton, Text } from '../components/index.js';
import { Input } from './TextField.js';

const MAX_SHOWN_SUGGESTIONS = 10;
const EMPTY_INPUT = { text: '', typedTags: [] };

function includesTag(tags, tag) {
  return tags.some((other) => normalizeSearchText(other) === normalizeSearchText(tag));
}

function parseTags(text) {
  return text
    .split(',')
    .map((part) => part.trim().replace(/\s+/g, ' '))
    .filter(Boolean);
}

/**
 * Edits a list of short texts, chosen from `suggestions` or typed. Commas separate typed tags.
 * Text that is still in the input already counts in `value`, so a submit cannot lose it.
 * @param {{value: string[], onChange: (tags: string[]) => void, label: string,
 *   suggestions?: string[], placeholder?: string, maxCount?: number, maxLength?: number}} props
 * @returns {import('react').ReactNode}
 */
export function TagInput({
  value,
  onChange,
  label,
  suggestions = [],
  placeholder,
  maxCount = Infinity,
  maxLength,
}) {
  const { t } = useTranslation('ui');
  const [{ text, typedTags }, setInput] = useState(EMPTY_INPUT);
  const tags = value.filter((tag) => !typedTags.includes(tag));
  const isFull = tags.length >= maxCount;
  const shownSuggestions = suggestions
    .filter((suggestion) => !includesTag(tags, suggestion))
    .filter((suggestion) => normalizeSearchText(suggestion).includes(normalizeSearchText(text)))
    .slice(0, MAX_SHOWN_SUGGESTIONS);

  function changeText(nextText) {
    const nextTypedTags = parseTags(nextText)
      .filter(
        (tag, index, parsedTags) => !includesTag([...tags, ...parsedTags.slice(0, index)], tag),
      )
      .slice(0, maxCount - tags.length);
    setInput({ text: nextText, typedTags: nextTypedTags });
    onChange([...tags, ...nextTypedTags]);
  }

  function commitTypedTags() {
    setInput(EMPTY_INPUT);
  }

  function addSuggestion(suggestion) {
    setInput(EMPTY_INPUT);
    onChange([...tags, suggestion]);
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
              onPress={() => onChange(value.filter((other) => other !== tag))}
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
          onChangeText={changeText}
          onSubmitEditing={commitTypedTags}
          trailing={
            <IconButton icon="add" tone="primary" label={t('form.add')} onPress={commitTypedTags} />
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
              onPress={() => addSuggestion(suggestion)}
            />
          ))}
        </ChipRow>
      )}
    </Column>
  );
}
