import { object } from 'yup';

/** Input of `deleteAccount`, which takes none. */
export const deleteAccountSchema = object();
