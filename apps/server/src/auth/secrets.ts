import { createHash, randomBytes } from 'node:crypto';

/** SHA-256 without salt or stretching: only for random values too long to guess. */
export function hashRandomValue(value: string): string {
  return createHash('sha256').update(value).digest('hex');
}

export function generateRefreshToken(): string {
  return randomBytes(32).toString('base64url');
}

/** 128 random bits as eight groups of four hexadecimal digits. */
export function generateRecoveryCode(): string {
  return randomBytes(16)
    .toString('hex')
    .toUpperCase()
    .replace(/.{4}(?!$)/g, '$&-');
}

/** Ignores case, whitespace and dashes, including those that smart punctuation substitutes. */
export function hashRecoveryCode(recoveryCode: string): string {
  return hashRandomValue(recoveryCode.replace(/[\s\p{Dash}]/gu, '').toUpperCase());
}
