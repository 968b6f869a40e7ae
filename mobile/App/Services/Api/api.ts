import {
  refreshTokens,
  type Route,
  type RouteInput,
  type RouteReply,
} from '@sensor-companion/core/api';
import { createObservable, type Observable } from '../../Helpers/emitter';
import type { Session, SessionKeeper } from '../Session/sessionKeeper';
import { parseJson } from '../../Helpers/parseJson';
import { ApiError, isRefusal } from './ApiError';
import type { CorrectedClock } from './correctedClock';
import { send, urlOf, type Request } from './transport';

export interface CallOptions {
  signal?: AbortSignal;
  /** For a transfer that may fairly take longer than the usual 10 s. */
  timeoutMs?: number;
  /** For a sign-in at another server than the one in the settings. */
  serverUrl?: string;
}

type Arguments<R extends Route> = [keyof RouteInput<R>] extends [never]
  ? [input?: RouteInput<R>, options?: CallOptions]
  : [input: RouteInput<R>, options?: CallOptions];

export interface Api {
  /** Resolves with the validated reply, or rejects with an ApiError. */
  call<R extends Route>(route: R, ...rest: Arguments<R>): Promise<RouteReply<R>>;
  /** For a download or a socket, which do not go through `call`. */
  urlOf<R extends Route>(route: R, input: RouteInput<R>): string;
  /** For the same. A token that the server has just refused is replaced first. */
  accessToken(refused?: string): Promise<string>;
  /** Whether the server answered the last call. */
  reachable: Observable<boolean>;
}

interface Dependencies {
  sessionKeeper: SessionKeeper;
  clock: CorrectedClock;
  timeoutMs?: number;
}

function decode<R extends Route>(route: R, text: string): RouteReply<R> {
  const reply = route.reply && parseJson(route.reply, text);
  if (route.reply && reply === undefined) {
    throw new ApiError('failed');
  }
  return reply as RouteReply<R>;
}

export function createApi({ sessionKeeper, clock, timeoutMs }: Dependencies): Api {
  const reachable = createObservable(true);
  const renewals = new WeakMap<Session, Promise<string>>();

  async function exchange(sent: Request): Promise<string> {
    const tellReachable = (answered: boolean) => {
      if (sent.serverUrl === sessionKeeper.serverUrl.get()) {
        reachable.set(answered);
      }
    };
    try {
      const reply = await send({ timeoutMs, ...sent }, clock);
      tellReachable(true);
      return reply;
    } catch (error) {
      if (error instanceof ApiError) {
        tellReachable(error.kind !== 'unreachable');
      }
      throw error;
    }
  }

  /** Nothing that one session began may go on, or be answered, under the next. */
  function assertCurrent(session: Session | null): asserts session is Session {
    if (!session || session !== sessionKeeper.session.get()) {
      throw new ApiError('signedOut');
    }
  }

  async function signOutIfRefused<Result>(session: Session, attempt: Promise<Result>) {
    try {
      return await attempt;
    } catch (error) {
      if (!isRefusal(error, 401)) {
        throw error;
      }
      assertCurrent(session);
      await sessionKeeper.end('revoked');
      throw new ApiError('signedOut');
    }
  }

  async function renew(session: Session, refreshToken: string): Promise<string> {
    const { serverUrl } = session;
    const attempt = exchange({
      route: refreshTokens,
      input: { body: { refreshToken } },
      serverUrl,
    });
    const grant = decode(refreshTokens, await signOutIfRefused(session, attempt));
    assertCurrent(session);
    await sessionKeeper.keepTokens(grant);
    return grant.accessToken;
  }

  async function accessTokenOf(session: Session | null, refused?: string): Promise<string> {
    const tokens = await sessionKeeper.tokens().catch(() => {
      // Without the keychain the server is as good as unreachable, until a later try reads it.
      reachable.set(false);
      throw new ApiError('unreachable');
    });
    assertCurrent(session);
    if (!tokens) {
      await sessionKeeper.end('revoked');
      throw new ApiError('signedOut');
    }
    if (!renewals.has(session) && tokens.accessToken === refused) {
      const renewal = renew(session, tokens.refreshToken).finally(() => renewals.delete(session));
      renewals.set(session, renewal);
    }
    return renewals.get(session) ?? tokens.accessToken;
  }

  async function request(route: Route, input: Request['input'] = {}, options?: CallOptions) {
    if (route.open) {
      return exchange({ route, input, serverUrl: sessionKeeper.serverUrl.get(), ...options });
    }
    const session = sessionKeeper.session.get();
    assertCurrent(session);
    const attempt = (accessToken: string) =>
      exchange({ ...options, route, input, serverUrl: session.serverUrl, accessToken });

    const firstToken = await accessTokenOf(session);
    const reply = await attempt(firstToken).catch(async (error: unknown) => {
      if (!isRefusal(error, 401)) {
        throw error;
      }
      return signOutIfRefused(session, attempt(await accessTokenOf(session, firstToken)));
    });
    assertCurrent(session);
    return reply;
  }

  return {
    call: async (route, ...[input, options]) => decode(route, await request(route, input, options)),
    urlOf: (route, input) => urlOf({ route, input, serverUrl: sessionKeeper.serverUrl.get() }),
    accessToken: refused => accessTokenOf(sessionKeeper.session.get(), refused),
    reachable,
  };
}
