// targets/widget/Snapshot.swift decodes these types.
import type { LocalDate } from './date';
import type { CountText, WidgetColors, WidgetLayout, WidgetSizeName } from './widget';

export interface SnapshotVariant {
  layout: WidgetLayout;
  imageFileName: string | null;
}

export interface SnapshotWidget extends Record<WidgetSizeName, SnapshotVariant> {
  widgetId: string;
  /** The entry's name in the system's Edit Widget sheet. */
  displayName: string;
  title: string;
  linkUri: string;
  lightColors: WidgetColors;
  darkColors: WidgetColors;
  /** Null when the widget has no D-day. */
  counts: Record<LocalDate, CountText> | null;
}

export interface WidgetSnapshot {
  /** In the order in which they were first saved. */
  widgets: SnapshotWidget[];
  /** The app theme's colors: for messages, and for the surface under a translucent background. */
  lightColors: WidgetColors;
  darkColors: WidgetColors;
  chooseMessage: string;
  /** Replaces the count on a date that `counts` does not have. */
  expiredMessage: string;
}
