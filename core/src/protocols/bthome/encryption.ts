import { cbc, ctr } from '@noble/ciphers/aes.js';
import { equalBytes } from '@noble/ciphers/utils.js';
import { bytesBE, bytesLE, concatBytes, macBytes } from '../bytes';
import type { BthomePacket } from './packet';

export const BTHOME_KEY_BYTES = 16;
const BLOCK = 16;
const MIC_BYTES = 4;

export interface BthomeSecret {
  key: Uint8Array;
  mac: string;
}

// The library has no CCM mode, so it is put together from CTR and CBC-MAC as in RFC 3610.
function ccm({ key, mac }: BthomeSecret, info: number, counter: number) {
  const nonce = concatBytes(macBytes(mac), Uint8Array.of(0xd2, 0xfc, info), bytesLE(counter, 4));
  const block = (flags: number, count: number) =>
    concatBytes(Uint8Array.of(flags), nonce, bytesBE(count, 2));
  return {
    crypt: (bytes: Uint8Array) => ctr(key, block(0x01, 1)).encrypt(bytes),
    micOf(plaintext: Uint8Array) {
      const padding = new Uint8Array(-plaintext.length & (BLOCK - 1));
      const chain = cbc(key, new Uint8Array(BLOCK), { disablePadding: true }).encrypt(
        concatBytes(block(0x09, plaintext.length), plaintext, padding),
      );
      return ctr(key, block(0x01, 0)).encrypt(chain.slice(-BLOCK, MIC_BYTES - BLOCK));
    },
  };
}

/** The packet's object bytes. Null unless it was encrypted with this key, by this address. */
export function decryptBthome(packet: BthomePacket, secret: BthomeSecret): Uint8Array | null {
  if (!packet.encryption) {
    return null;
  }
  const cipher = ccm(secret, packet.info, packet.encryption.counter);
  const plaintext = cipher.crypt(packet.body);
  return equalBytes(cipher.micOf(plaintext), packet.encryption.mic) ? plaintext : null;
}

/** The whole service data of an encrypted packet. */
export function encryptBthome(
  plaintext: Uint8Array,
  { info, counter, ...secret }: BthomeSecret & { info: number; counter: number },
): Uint8Array {
  const cipher = ccm(secret, info, counter);
  return concatBytes(
    Uint8Array.of(info),
    cipher.crypt(plaintext),
    bytesLE(counter, 4),
    cipher.micOf(plaintext),
  );
}
