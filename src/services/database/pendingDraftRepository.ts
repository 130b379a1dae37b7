// A pending draft is a form that waits for system UI, during which Android may end the process.
import * as v from 'valibot';

import type { SqlDatabase } from '../../types/database';

type DraftKind = 'editor' | 'widget';

export function writePendingDraft(
  database: SqlDatabase,
  kind: DraftKind,
  draft: object,
  expiryEpochMs: number,
): void {
  database.runStatement(
    'INSERT OR REPLACE INTO PendingDraft (kind, json, expiryEpochMs) VALUES (?, ?, ?)',
    [kind, JSON.stringify(draft), expiryEpochMs],
  );
}

/** Returns null when the draft is absent, has expired at `epochMs` or does not match `schema`. */
export function readPendingDraft<Draft>(
  database: SqlDatabase,
  kind: DraftKind,
  schema: v.GenericSchema<unknown, Draft>,
  epochMs: number,
): Draft | null {
  const [row] = database.queryRows<{ json: string }>(
    'SELECT json FROM PendingDraft WHERE kind = ? AND expiryEpochMs > ?',
    [kind, epochMs],
  );
  if (!row) return null;
  const result = v.safeParse(schema, JSON.parse(row.json));
  return result.success ? result.output : null;
}

export function deletePendingDraft(database: SqlDatabase, kind: DraftKind): void {
  database.runStatement('DELETE FROM PendingDraft WHERE kind = ?', [kind]);
}
