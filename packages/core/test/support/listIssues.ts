/** Returns each issue as `path message`, or as `message` when its path is empty. */
export function listIssues(schema, input) {
  const issues = schema.safeParse(input).error?.issues ?? [];
  return issues.map(({ path, message }) => `${path.join('.')} ${message}`.trim());
}
