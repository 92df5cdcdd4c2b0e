import { getApp } from 'firebase-admin/app';
import { createFunctions } from './createFunctions.js';
import * as deployedFunctions from './index.js';
import { SETTINGS } from './settings.js';

it('exports every function that createFunctions builds', () => {
  const functions = createFunctions({ firebaseApp: getApp(), settings: SETTINGS });

  expect(Object.keys(deployedFunctions).sort()).toEqual(Object.keys(functions).sort());
});

it('refuses to hash with a missing CODE_SECRET', () => {
  expect(() => SETTINGS.codeSecret).toThrow('CODE_SECRET');
});
