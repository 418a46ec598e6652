/** Hides an install's spots behind its id, which the backend sees in a call but never keeps. */

import { createCipheriv, createDecipheriv, createHmac, randomBytes } from 'node:crypto';

import type { Coordinates } from '@/core/geo';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;

export interface Sealer {
  seal: (spot: Coordinates) => string;
  open: (sealed: string) => Coordinates;
}

export function sealerFor(installId: string): Sealer {
  const secret = createHmac('sha256', installId).update('spots').digest();
  return {
    seal(spot) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv(CIPHER, secret, nonce);
      const text = Buffer.concat([cipher.update(JSON.stringify(spot)), cipher.final()]);
      return [nonce, cipher.getAuthTag(), text].map((part) => part.toString('base64')).join();
    },
    open(sealed) {
      const [nonce, tag, text] = sealed.split(',').map((part) => Buffer.from(part, 'base64'));
      const decipher = createDecipheriv(CIPHER, secret, nonce!).setAuthTag(tag!);
      return JSON.parse(Buffer.concat([decipher.update(text!), decipher.final()]).toString());
    },
  };
}
