// A pending draft is a form that waits for system UI, during which Android may end the process.
import type { Type } from '@badrap/valita';

import type { SqlDatabase } from '../../types/database';
import { STRIP_UNKNOWN_KEYS } from '../../utils/schemas';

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
  schema: Type<Draft>,
  epochMs: number,
): Draft | null {
  const [row] = database.queryRows<{ json: string }>(
    'SELECT json FROM PendingDraft WHERE kind = ? AND expiryEpochMs > ?',
    [kind, epochMs],
  );
  if (!row) return null;
  const result = schema.try(JSON.parse(row.json), STRIP_UNKNOWN_KEYS);
  return result.ok ? result.value : null;
}

export function deletePendingDraft(database: SqlDatabase, kind: DraftKind): void {
  database.runStatement('DELETE FROM PendingDraft WHERE kind = ?', [kind]);
}
