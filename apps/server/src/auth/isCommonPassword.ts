import { dictionary } from '@zxcvbn-ts/language-common';

const COMMON_PASSWORDS = new Set(dictionary['passwords-common']);

// The dictionary leaves out what zxcvbn finds by pattern, such as 00000000 and 987654321.
const SEQUENCES = ['01234567890', 'abcdefghijklmnopqrstuvwxyz'];
const SHORT_REPETITION_PATTERN = /^(?=.{1,16}$)(.{1,5})\1+$/;

export function isCommonPassword(password: string): boolean {
  const forward = password.toLowerCase();
  const reversed = [...forward].reverse().join('');
  return (
    SHORT_REPETITION_PATTERN.test(forward) ||
    [forward, reversed].some(
      (text) => COMMON_PASSWORDS.has(text) || SEQUENCES.some((sequence) => sequence.includes(text)),
    )
  );
}
