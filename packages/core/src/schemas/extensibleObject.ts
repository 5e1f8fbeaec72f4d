import { z } from 'zod';

/**
 * An object schema that keeps unknown keys at run time, so that fields written by a newer client
 * survive. Its static type lists the known keys only, so a misspelled field is a type error.
 */
export function createExtensibleObjectSchema<Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodObject<Shape> {
  return z.looseObject(shape) as unknown as z.ZodObject<Shape>;
}
