/** A display name of the longest allowed length. */
export const LONG_NAME = 'Александра-Виктория Константиновна Преображенская-Оболенская';
