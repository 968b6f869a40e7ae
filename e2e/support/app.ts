import { fileURLToPath } from 'node:url';
import { systemClock } from '@sensor-companion/core/time';
import { startTestServer } from '../../server/test/support/testServer';

const previewDir = fileURLToPath(new URL('../../dist/app', import.meta.url));

/** The real server on the real clock, serving the built preview. */
export const startPreviewServer = ({ settings = {}, ...options } = {}) =>
  startTestServer({ clock: systemClock, ...options, settings: { previewDir, ...settings } });

/** Signs in by link as one more phone of that household, with no device near, and waits for Home. */
export async function openApp(page, server, email = 'owner@example.org') {
  await server.anonymous.request('POST', '/auth/email-link', { email });
  const token = server.printed
    .join('\n')
    .match(/token=[\w-]+/g)
    .at(-1);
  await page.goto(`${server.url}/app/?devices=none#${token}`);
  await page.getByRole('heading', { name: 'Sensors', exact: true }).waitFor();
}

/** Call before opening the app. It sets the browser's own font size, which the app follows. */
export async function setTextScale(page, scale) {
  const cdp = await page.context().newCDPSession(page);
  await cdp.send('Page.setFontSizes', { fontSizes: { standard: 16 * scale } });
}
