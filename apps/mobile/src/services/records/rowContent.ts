import isDeepEqual from 'fast-deep-equal';

function omitId(source: object): object {
  return { ...source, id: undefined };
}

function omitRowIds(data: object | null): object | null {
  if (data === null) return null;
  const extras =
    'extras' in data && Array.isArray(data.extras) ? data.extras.map(omitId) : undefined;
  return { ...omitId(data), extras };
}

/** Compares two versions of a row as they are stored: an undefined field equals an absent one. */
export function hasSameData(left: object | null, right: object | null): boolean {
  return isDeepEqual(JSON.parse(JSON.stringify(left)), JSON.parse(JSON.stringify(right)));
}

/** Compares two versions of a row, ignoring the UUIDs of the row and its extras. */
export function hasSameContent(left: object | null, right: object | null): boolean {
  return hasSameData(omitRowIds(left), omitRowIds(right));
}

/** Whether `data` replaces a field in which `storedData` has changed since `expectedData`. */
export function hasOverwrittenChange(
  expectedData: object | null,
  storedData: object,
  data: object | null,
): boolean {
  const [expected, stored, updated] = [expectedData, storedData, data].map(
    (version): Record<string, unknown> => JSON.parse(JSON.stringify(omitRowIds(version) ?? {})),
  );
  return Object.keys({ ...stored }).some((field) =>
    [expected, updated].every((version) => !isDeepEqual(version?.[field], stored?.[field])),
  );
}
