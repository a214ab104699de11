import { defineConfig } from '@playwright/test';
import { baseConfig } from '../support/environment';

export default defineConfig({ ...baseConfig, testMatch: '*.screens.ts', timeout: 300_000 });
