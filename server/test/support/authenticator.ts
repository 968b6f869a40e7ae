import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';
import {
  registerPasskey,
  startPasskeyRegistration,
  startPasskeySignIn,
} from '@sensor-companion/core/api';

const FLAG = { present: 0x01, verified: 0x04, hasCredential: 0x40 };
const sha256 = data => createHash('sha256').update(data).digest();
const text = bytes => Buffer.from(bytes).toString('base64url');

/** One passkey, made and used as the WebAuthn standard lays out, from a chosen origin. */
export function createAuthenticator(server, origin = server.url.replace('127.0.0.1', 'localhost')) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const id = randomBytes(16);
  const credential = response => ({ id: text(id), rawId: text(id), type: 'public-key', response });
  const clientData = (type, { challenge }, from = origin) =>
    Buffer.from(JSON.stringify({ type, challenge, origin: from }));
  const header = (rpId, flags) => Buffer.concat([sha256(rpId), Buffer.from([flags, 0, 0, 0, 0])]);

  return {
    async register(client) {
      const { ceremonyId, options } = await client.call(startPasskeyRegistration);
      const { x, y } = publicKey.export({ format: 'jwk' });
      const coordinate = value => new Uint8Array(Buffer.from(value, 'base64url'));
      const coseKey = new Map([
        [1, 2],
        [3, -7],
        [-1, 1],
        [-2, coordinate(x)],
        [-3, coordinate(y)],
      ]);
      const authData = Buffer.concat([
        header(options.rp.id, FLAG.present | FLAG.verified | FLAG.hasCredential),
        Buffer.alloc(16),
        Buffer.from([0, id.length]),
        id,
        isoCBOR.encode(coseKey),
      ]);
      const attestation = { fmt: 'none', attStmt: new Map(), authData: new Uint8Array(authData) };
      const response = credential({
        clientDataJSON: text(clientData('webauthn.create', options)),
        attestationObject: text(isoCBOR.encode(new Map(Object.entries(attestation)))),
      });
      return client.call(registerPasskey, { body: { ceremonyId, response } });
    },

    /** The body of a sign-in request. */
    async answer({ from = origin, verified = true } = {}) {
      const { ceremonyId, options } = await server.anonymous.call(startPasskeySignIn);
      const authData = header(options.rpId, FLAG.present | (verified ? FLAG.verified : 0));
      const data = clientData('webauthn.get', options, from);
      const response = credential({
        clientDataJSON: text(data),
        authenticatorData: text(authData),
        signature: text(sign('sha256', Buffer.concat([authData, sha256(data)]), privateKey)),
      });
      return { ceremonyId, response };
    },
  };
}
