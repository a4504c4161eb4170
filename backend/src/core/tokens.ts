import { createHash, createHmac, hkdfSync, randomBytes, subtle } from 'node:crypto';
import { CompactEncrypt, compactDecrypt, errors, jwtVerify, SignJWT, type JWTPayload } from 'jose';

const MOST_REMEMBERED = 10_000;

export type Tokens = Awaited<ReturnType<typeof createTokens>>;

/** Everything keyed by `TOKEN_SECRET`, each use under a key of its own. */
export async function createTokens(secret: string, now: () => Date) {
  const keyFor = (use: string) => new Uint8Array(hkdfSync('sha256', secret, '', use, 32));
  const signingKey = await subtle.importKey('raw', keyFor('sign'), { name: 'HMAC', hash: 'SHA-256' }, false, [
    'sign',
    'verify',
  ]);
  const sealingKey = keyFor('seal');
  const hashingKey = keyFor('hash');

  // A token comes with every request, and its signature need only be checked once.
  const verified = new Map<string, JWTPayload>();
  async function checkSignature(token: string) {
    try {
      const { payload } = await jwtVerify(token, signingKey, { algorithms: ['HS256'], currentDate: now() });
      if (verified.size >= MOST_REMEMBERED) verified.clear();
      verified.set(token, payload);
      return payload;
    } catch (error) {
      if (error instanceof errors.JOSEError) return undefined;
      throw error;
    }
  }

  return {
    sign: (audience: string, claims: object, seconds: number) =>
      new SignJWT({ ...claims })
        .setProtectedHeader({ alg: 'HS256' })
        .setAudience(audience)
        .setExpirationTime(new Date(now().getTime() + seconds * 1000))
        .sign(signingKey),

    async verify<Claims>(audience: string, token: string) {
      const claims = verified.get(token) ?? (await checkSignature(token));
      const isGood = claims?.aud === audience && Number(claims.exp) * 1000 > now().getTime();
      return isGood ? (claims as Claims) : undefined;
    },

    seal: (text: string) =>
      new CompactEncrypt(Buffer.from(text))
        .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
        .encrypt(sealingKey),

    unseal: async (sealed: string) =>
      Buffer.from((await compactDecrypt(sealed, sealingKey)).plaintext).toString(),

    /** Keyed, so that a copy of the database is not enough to try every six-digit code. */
    hash: (code: string) => createHmac('sha256', hashingKey).update(code).digest('base64url'),
  };
}

export const randomToken = () => randomBytes(32).toString('base64url');

export const sha256 = (text: string) => createHash('sha256').update(text).digest('base64url');
