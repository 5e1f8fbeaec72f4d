import { hash, verify } from '@node-rs/argon2';
import { ApiError } from '../http/ApiError';
import { isCommonPassword } from './isCommonPassword';

/** The library's default algorithm is Argon2id. `memoryCost` is in KiB. */
const ARGON2_OPTIONS = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

/** Keyboards differ in how they encode an accented letter. */
function normalizePassword(password: string): string {
  return password.normalize('NFKC');
}

export async function hashNewPassword(password: string): Promise<string> {
  const normalizedPassword = normalizePassword(password);
  if (isCommonPassword(normalizedPassword)) throw new ApiError('common_password');
  return hash(normalizedPassword, ARGON2_OPTIONS);
}

/** Does the same work without a `passwordHash`, so that timing does not reveal an unknown address. */
export async function verifyPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash !== undefined) return verify(passwordHash, normalizePassword(password));
  await hash(password, ARGON2_OPTIONS);
  return false;
}
