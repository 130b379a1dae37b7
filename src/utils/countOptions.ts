import type { CountFields, LabelStyle } from '../types/dday';
import type { CountDefaults } from '../types/settings';

export type ResolvedCountFields = CountFields & { labelStyle: LabelStyle; countFromOne: boolean };

/** Replaces each null override in `fields` with its default. */
export function applyCountDefaults(
  fields: CountFields,
  defaults: CountDefaults,
): ResolvedCountFields {
  return {
    ...fields,
    labelStyle: fields.labelStyle ?? defaults.defaultLabelStyle,
    countFromOne: fields.countFromOne ?? defaults.defaultCountFromOne,
  };
}
