import type { FastifyInstance } from 'fastify';
import { randomSecret } from '../../auth/secrets';
import { button, page, paragraph } from '../../http/page';
import type { StubHome } from './home';

type Fields = Partial<Record<string, string>>;

export const STUB_TITLE = 'Home Assistant stub';

const originOf = (url = '') => (URL.canParse(url) ? new URL(url).origin : undefined);

export function serveStubAuth(app: FastifyInstance, { grants, accessTokens }: StubHome) {
  const codes = new Map<string, string>();

  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => done(null, Object.fromEntries(new URLSearchParams(`${body}`))),
  );

  app.get<{ Querystring: Fields }>('/auth/authorize', ({ query }, reply) => {
    const { client_id: clientId = '', redirect_uri: redirectUri = '', state = '' } = query;
    if (!originOf(clientId) || originOf(clientId) !== originOf(redirectUri)) {
      return reply.code(400).send({ message: 'Invalid redirect URI' });
    }
    const code = randomSecret();
    codes.set(code, clientId);
    const body =
      paragraph('This stands in for Home Assistant, and needs no password.') +
      button(`${redirectUri}?${new URLSearchParams({ code, state })}`, 'Log in');
    return reply.type('text/html').send(page(STUB_TITLE, body));
  });

  app.post<{ Body: Fields }>('/auth/token', ({ body }, reply) => {
    const { code = '', client_id: clientId = '' } = body;
    const isFirst = body.grant_type === 'authorization_code';
    const refreshToken = isFirst ? randomSecret() : (body.refresh_token ?? '');
    if (isFirst && codes.get(code) === clientId && codes.delete(code)) {
      grants.set(refreshToken, clientId);
    }
    if (grants.get(refreshToken) !== clientId) {
      return reply.code(400).send({ error: isFirst ? 'invalid_request' : 'invalid_grant' });
    }
    const accessToken = randomSecret();
    accessTokens.set(accessToken, refreshToken);
    return reply.send({
      access_token: accessToken,
      token_type: 'Bearer',
      expires_in: 1800,
      ...(isFirst && { refresh_token: refreshToken }),
    });
  });

  app.post<{ Body: Fields }>('/auth/revoke', ({ body }, reply) => {
    grants.delete(body.token ?? '');
    return reply.send();
  });
}
