export function ExportButton(_: { scope: unknown }): null {
  return null;
}
