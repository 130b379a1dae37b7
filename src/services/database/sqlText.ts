/** Returns `?, ?, ?` with one placeholder for each column. */
export function formatPlaceholders(columns: readonly string[]): string {
  return columns.map(() => '?').join(', ');
}

/** Returns the SET list of an upsert that overwrites `columns`. */
export function formatUpsertAssignments(columns: readonly string[]): string {
  return columns.map((column) => `${column} = excluded.${column}`).join(', ');
}
