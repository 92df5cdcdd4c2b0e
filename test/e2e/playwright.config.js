import { defineConfig } from '@playwright/test';
import { BASE_CONFIG } from './support/baseConfig.js';

export default defineConfig(BASE_CONFIG, { outputDir: '../../test-results/e2e' });
