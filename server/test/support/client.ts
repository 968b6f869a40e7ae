/** Calls a server over real HTTP, signed in if there is a token. */
export function createClient(url, accessToken = undefined) {
  /** Never throws for a status. `body` is parsed when it is JSON. */
  async function request(method, path, body = undefined, headers = {}) {
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = text && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(text) : text,
    };
  }

  /** Calls a declared route, and gives `{status, headers, body}`. */
  function send(route, { params = {}, query = {}, body = undefined } = {}) {
    const path = route.path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name]));
    const given = Object.entries(query).filter(([, value]) => value !== undefined);
    return request(
      route.method,
      given.length ? `${path}?${new URLSearchParams(given)}` : path,
      body,
    );
  }

  /** Calls a declared route, and gives its reply or throws its refusal. */
  async function call(route, input = {}) {
    const { status, body } = await send(route, input);
    if (status >= 400) {
      throw Object.assign(new Error(`${route.path}: ${status} ${body.message}`), { status, body });
    }
    return body;
  }

  return { accessToken, request, send, call };
}
