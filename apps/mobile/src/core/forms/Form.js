import { FormProvider } from 'react-hook-form';

/**
 * Provides `form`, the result of `useForm`, to the Form* controls inside. It renders no view.
 * @param {{form: import('react-hook-form').UseFormReturn, children?: import('react').ReactNode}} props
 * @returns {import('react').ReactNode}
 */
export function Form({ form, children }) {
  return <FormProvider {...form}>{children}</FormProvider>;
}
