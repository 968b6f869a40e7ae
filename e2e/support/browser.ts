import { execSync } from 'node:child_process';

export const launchOptions = {
  executablePath:
    process.env.CHROMIUM ??
    execSync('command -v chromium || command -v chromium-browser || command -v google-chrome', {
      encoding: 'utf8',
    }).trim(),
  args: ['--disable-quic'],
};

/** The preview's bar takes 32 points, and the app fills the rest. */
export const viewports = {
  smallPhone: { width: 320, height: 600 },
  phone: { width: 390, height: 876 },
  landscape: { width: 844, height: 422 },
  tablet: { width: 820, height: 1212 },
  /** Wide enough for the simulator to stand beside the app. */
  desk: { width: 1200, height: 940 },
};

export const contextOptions = {
  viewport: viewports.phone,
  locale: 'en-GB',
  timezoneId: 'Europe/London',
};
