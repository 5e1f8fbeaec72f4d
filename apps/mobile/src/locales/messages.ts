import type { en } from './en';

/** Every language has this shape, so a missing key is a type error. */
export type Messages = typeof en;

type KeyPaths<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string | { one: string; other: string }
    ? Key
    : `${Key}.${KeyPaths<Tree[Key]>}`;
}[keyof Tree & string];

export type MessageKey = KeyPaths<Messages>;

/** `count` selects the plural form. */
export type Translate = (key: MessageKey, values?: Record<string, string | number>) => string;
