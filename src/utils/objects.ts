/** Whether any field of `fields` has another value in `draft`. */
export function hasDifferentFields<Draft extends object>(
  draft: Draft,
  fields: Partial<Draft>,
): boolean {
  return JSON.stringify({ ...draft, ...fields }) !== JSON.stringify(draft);
}
