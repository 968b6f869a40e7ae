export type ServerAddress = { url: string } | { problem: 'malformed' | 'plainHttp' };

// React Native's URL class accepts nearly anything, so the parts are matched here. A user name
// is not allowed, since `https://ours.example@theirs.example` reads as the wrong host.
const ADDRESS =
  /^(?:(https?):\/\/)?((?:[a-z\d][a-z\d.-]*|\[[a-f\d:]+\])(?::\d{1,5})?)(\/[\w./~-]*)?$/i;

/** Reads an address as people type or paste it: any case, no scheme, a trailing slash. */
export function parseServerAddress(typed: string, allowsPlainHttp: boolean): ServerAddress {
  const [, scheme = 'https', host, path = ''] = ADDRESS.exec(typed.trim()) ?? [];
  if (!host) {
    return { problem: 'malformed' };
  }
  if (scheme.toLowerCase() === 'http' && !allowsPlainHttp) {
    return { problem: 'plainHttp' };
  }
  return { url: `${scheme}://${host}`.toLowerCase() + path.replace(/\/+$/, '') };
}
