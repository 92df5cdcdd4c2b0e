import { yupResolver } from '@hookform/resolvers/yup';
import { useToast } from '@podmoga/mobile/core/components/index.js';
import { useFormDraft } from '@podmoga/mobile/core/forms/index.js';
import { useCloseScreen } from '@podmoga/mobile/core/hooks/index.js';
import { useIsOnline } from '@podmoga/mobile/core/network/index.js';
import { useForm } from 'react-hook-form';

/**
 * A form that keeps its draft until `save` succeeds, and then closes its screen.
 * @param {object} options
 * @param {string} options.draftKey
 * @param {import('yup').ObjectSchema} options.schema
 * @param {object} options.defaultValues
 * @param {(values: object) => Promise<unknown>} options.save A failure is shown as a toast.
 * @param {string} options.successMessage
 * @returns {{form: import('react-hook-form').UseFormReturn,
 *   submitProps: {onPress: () => Promise<void>, disabled: boolean}}} `submitProps` go to the button.
 */
export function useDraftForm({ draftKey, schema, defaultValues, save, successMessage }) {
  const closeScreen = useCloseScreen();
  const toast = useToast();
  const isOnline = useIsOnline();
  const form = useForm({ resolver: yupResolver(schema), defaultValues });
  const { clearDraft } = useFormDraft(draftKey, form);

  async function saveValues(values) {
    try {
      await save(values);
    } catch (error) {
      toast.showError(error);
      return;
    }
    await clearDraft();
    toast.show(successMessage);
    closeScreen();
  }

  return { form, submitProps: { onPress: form.handleSubmit(saveValues), disabled: !isOnline } };
}
