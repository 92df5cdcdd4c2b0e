export { getErrorMessage, getValidationMessage, isRetryableError } from './messages.js';
