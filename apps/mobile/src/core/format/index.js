export { getCurrencySymbol } from './numberFormatters.js';
export { useFormat } from './useFormat.js';
