import { defineConfig } from '@playwright/test';
import { contextOptions, launchOptions } from './support/browser';

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: process.env.CI ? 2 : 1,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...contextOptions, launchOptions, actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
