import { use, useEffect, useRef } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ScrollToViewContext } from '../components/index.js';
import { getValidationMessage } from '../errors/index.js';

/** Returns the message of `error`, or of its first nested error when the value is an array or object. */
function findMessage(error) {
  if (!error || error.message) {
    return error?.message;
  }
  const { ref: _ref, ...nestedErrors } = error;
  return Object.values(nestedErrors)
    .filter((nestedError) => typeof nestedError === 'object')
    .map(findMessage)
    .find(Boolean);
}

/**
 * Binds a control to the field `name` of the enclosing Form. When react-hook-form focuses the
 * first invalid field, the screen scrolls to `fieldRef` and `inputRef` takes the focus.
 * @param {string} name
 * @returns {{value: any, onChange: (value: any) => void, onBlur: () => void, error?: string,
 *   fieldRef: import('react').RefObject, inputRef: import('react').RefObject}}
 */
export function useFormField(name) {
  const { t } = useTranslation('ui');
  const { field, fieldState } = useController({ name });
  const { value, onChange, onBlur, ref: registerFocusTarget } = field;
  const scrollToView = use(ScrollToViewContext);
  const fieldRef = useRef(null);
  const inputRef = useRef(null);

  // Runs after every render, because `form.reset` drops the registered focus targets.
  useEffect(() => {
    registerFocusTarget({
      focus() {
        inputRef.current?.focus();
        if (fieldRef.current) {
          scrollToView?.(fieldRef.current);
        }
      },
    });
  });

  const message = findMessage(fieldState.error);
  const error = message ? getValidationMessage(t, message) : undefined;
  return { value, onChange, onBlur, error, fieldRef, inputRef };
}
