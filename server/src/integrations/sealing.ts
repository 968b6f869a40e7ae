import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const FORMAT = 'v1';

/** Sealed text opens only under the same key and `label`, so it cannot be moved to another row. */
export function createSealer(secretKey: string) {
  const key = Buffer.from(hkdfSync('sha256', secretKey, '', 'integrations', 32));
  return {
    seal(label: string, text: string): string {
      const nonce = randomBytes(12);
      const cipher = createCipheriv(CIPHER, key, nonce).setAAD(Buffer.from(label));
      const body = Buffer.concat([cipher.update(text), cipher.final()]);
      const parts = [nonce, body, cipher.getAuthTag()].map(part => part.toString('base64url'));
      return [FORMAT, ...parts].join('.');
    },
    open(label: string, sealed: string): string | undefined {
      const part = (index: number) => Buffer.from(sealed.split('.')[index] ?? '', 'base64url');
      try {
        const decipher = createDecipheriv(CIPHER, key, part(1), { authTagLength: 16 });
        decipher.setAAD(Buffer.from(label)).setAuthTag(part(3));
        return Buffer.concat([decipher.update(part(2)), decipher.final()]).toString();
      } catch {
        return undefined;
      }
    },
  };
}
