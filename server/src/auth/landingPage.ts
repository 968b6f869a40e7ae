import { openEmailLink } from '@sensor-companion/core/api';
import type { Server } from '../feature';
import { Refusal } from '../http/errors';
import { findByToken } from './emailLinks';

export const landingUrl = (server: Server, token: string) =>
  `${server.publicUrl()}${openEmailLink.path}?token=${token}`;

export const previewUrl = (server: Server, token: string) =>
  `${server.publicUrl()}/app/#token=${token}`;

const page = (heading: string, body: string) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>${heading} · Sensor Companion</title>
<style>
  :root { color-scheme: light dark; font: 18px/1.4 Roboto, system-ui, sans-serif }
  body { margin: 0; text-align: center }
  header, .button { background: #f8b132; color: #101010; font-weight: bold; padding: 14px }
  main { max-width: 24rem; margin: 32px auto; padding: 0 16px }
  h1 { font-size: 22px }
  .button { display: block; margin: 16px 0; border-radius: 6px; text-decoration: none }
</style>
<header>Sensor Companion</header>
<main><h1>${heading}</h1>${body}</main>
</html>`;

const button = (href: string, label: string) => `<a class="button" href="${href}">${label}</a>`;

/** Mail scanners open links before people do, so this page only points onwards to the app. */
export function serveLandingPage(server: Server) {
  server.handle(openEmailLink, async ({ query: { token }, reply }) => {
    void reply.type('text/html; charset=utf-8');
    try {
      // A token that is found is one of ours, and so is safe to write into the page.
      const { invitedBy } = await findByToken(server, token);
      const appLink = `sensorcompanion://sign-in?token=${token}&amp;server=${encodeURIComponent(server.publicUrl())}`;
      return page(
        invitedBy ? 'Join the household' : 'Finish signing in',
        (server.settings.previewDir
          ? button(previewUrl(server, token), 'Continue in this browser')
          : '') +
          button(appLink, 'Open the phone app') +
          '<p>Is the app on another device? Type the code from the email there instead.</p>',
      );
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      void reply.code(410);
      return page('This link no longer works', `<p>${error.message}</p>`);
    }
  });
}
