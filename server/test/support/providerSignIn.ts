import { connectIntegration } from '@sensor-companion/core/api';

/** Where the one button of a page leads. */
export async function linkOn(url) {
  const [, href] = /href="(.+?)"/.exec(await (await fetch(url)).text());
  return new URL(href.replaceAll('&amp;', '&'), url).href;
}

/** Goes through the browser's pages: the provider's sign-in, our question, and the last one. */
export async function connect(client, kind) {
  const { url } = await client.call(connectIntegration, { params: { kind } });
  return fetch(await linkOn(await linkOn(url)));
}
