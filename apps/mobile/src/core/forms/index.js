export { ChipSelect } from './ChipSelect.js';
export { DateField, FormDateField } from './DateField.js';
export { Field } from './Field.js';
export { Form } from './Form.js';
export {
  FormCheckbox,
  FormChips,
  FormField,
  FormSwitch,
  FormTagInput,
  FormTextField,
} from './FormControls.js';
export { SelectField } from './SelectField.js';
export { SearchField, TextField } from './TextField.js';
export { useEnumOptions } from './useEnumOptions.js';
export { useFormDraft } from './useFormDraft.js';
export { useFormField } from './useFormField.js';
