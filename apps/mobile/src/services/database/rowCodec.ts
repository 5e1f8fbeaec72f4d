import type { ChangeEnvelope } from '@kilowage/core';

export interface RowKey {
  entity: string;
  key: string;
}

export type RowData = ChangeEnvelope['data'];

export interface ChangeRecord extends RowKey {
  updatedAt: string;
  changeId: string;
  data: string | null;
}

/** Selects a `ChangeRecord` from `entity_rows` aliased as `r`. */
export const CHANGE_COLUMNS =
  'r.entity, r.key, r.updated_at AS updatedAt, r.change_id AS changeId, r.data';

export function serializeNullable(value: object | null): string | null {
  return value === null ? null : JSON.stringify(value);
}

export function parseNullable<Value>(json: string | null): Value | null {
  return json === null ? null : (JSON.parse(json) as Value);
}

export function decodeChange({
  entity,
  key,
  updatedAt,
  changeId,
  data,
}: ChangeRecord): ChangeEnvelope {
  return {
    entity,
    key,
    updatedAt,
    changeId,
    deleted: data === null,
    data: parseNullable<RowData>(data),
  };
}

export function formatRowId({ entity, key }: RowKey): string {
  return `${entity}:${key}`;
}

/** Bulk statements read their rows from one JSON parameter through `json_each`. */
export function serializeRowKeys(rowKeys: readonly RowKey[]): string {
  return JSON.stringify(rowKeys.map(({ entity, key }) => [entity, key]));
}
