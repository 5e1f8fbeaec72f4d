import { entityRowSchema, type EntityName } from '@kilowage/core';
import { z } from 'zod';

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function findItemWithSameId(items: unknown, item: unknown): unknown {
  if (!Array.isArray(items) || !isObject(item) || item.id === undefined) return undefined;
  return items.find((candidate) => isObject(candidate) && candidate.id === item.id);
}

function mergeValue(schema: unknown, storedValue: unknown, editedValue: unknown): unknown {
  if (schema instanceof z.ZodOptional) return mergeValue(schema.unwrap(), storedValue, editedValue);
  if (schema instanceof z.ZodArray && Array.isArray(editedValue)) {
    return editedValue.map((item) =>
      mergeValue(schema.element, findItemWithSameId(storedValue, item), item),
    );
  }
  if (!(schema instanceof z.ZodObject) || !isObject(storedValue) || !isObject(editedValue)) {
    return editedValue;
  }
  return Object.fromEntries([
    ...Object.entries(storedValue).filter(([field]) => !(field in schema.shape)),
    ...Object.entries(editedValue).map(([field, value]) => [
      field,
      mergeValue(schema.shape[field], storedValue[field], value),
    ]),
  ]);
}

/**
 * Adds to `editedData` the fields of `storedData` that the schema of `entity` does not declare,
 * at any depth. Array items are matched by `id`.
 */
export function mergeUnknownFields(
  entity: EntityName,
  storedData: unknown,
  editedData: unknown,
): unknown {
  const rowSchema = entityRowSchema.options.find(({ shape }) => shape.entity.value === entity);
  return mergeValue(rowSchema?.shape.data, storedData, editedData);
}
