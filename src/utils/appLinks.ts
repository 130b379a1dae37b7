import appIdentity from '../constants/appIdentity.json';

export type AppLink =
  { screen: 'Detail'; ddayId: string } | { screen: 'WidgetEditor'; widgetId?: string };

/** Opens the app on its current screen. */
export const ROOT_LINK = `${appIdentity.urlScheme}://`;
export const NEW_WIDGET_LINK = `${ROOT_LINK}widget`;

export function createDetailLink(ddayId: string): string {
  return `${ROOT_LINK}dday/${ddayId}`;
}

/** A widget opens its D-day or, when it has none, its own editor. */
export function createWidgetLink(widgetId: string, ddayId: string | null): string {
  return ddayId === null ? `${NEW_WIDGET_LINK}/${widgetId}` : createDetailLink(ddayId);
}

export function parseAppLink(linkUri: string): AppLink | null {
  if (!linkUri.startsWith(ROOT_LINK)) return null;
  const [resource, id] = linkUri.slice(ROOT_LINK.length).split('/');
  if (resource === 'dday' && id) return { screen: 'Detail', ddayId: id };
  if (resource !== 'widget') return null;
  return id ? { screen: 'WidgetEditor', widgetId: id } : { screen: 'WidgetEditor' };
}
