import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

// releases.spec.ts adds a file at each release. One that is released never changes.
const folder = new URL('../../mobile/test/releases/', import.meta.url);
const fileOf = version => new URL(`${version}.json`, folder);

/** Oldest first. */
export const releases = readdirSync(folder)
  .map(file => file.replace(/\.json$/, ''))
  .sort((a, b) => a.localeCompare(b, 'en', { numeric: true }));

/** What a phone of that release kept, as if `serverUrl` had been its server. */
export function readRelease(version, serverUrl) {
  const text = readFileSync(fileOf(version), 'utf8');
  return JSON.parse(text.replaceAll(JSON.parse(text).serverUrl, serverUrl));
}

export const writeRelease = (version, release) =>
  writeFileSync(fileOf(version), `${JSON.stringify(release, null, 2)}\n`);
