export { expect } from '@playwright/test';
export { expectAccessible } from './accessibility.js';
export { getPushes, getSignInCode, runJob } from './devFunctions.js';
export { test } from './fixtures.js';
