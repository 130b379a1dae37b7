import { buildWidgetTree } from 'react-native-android-widget/lib/commonjs/api/build-widget-tree';

import { WIDGET_SIZES } from '../../src/constants/widget';
import { getAppServices } from '../../src/services/appServices';
import { listWidgetConfigs } from '../../src/services/database/widgetRepository';
import { refreshWidgets } from '../../src/services/widgets/refreshWidgets';
import { applyOpacity } from '../../src/utils/color';
import { getToday } from '../../src/utils/localDate';
import { renderAndroidWidget } from '../../src/widgets/androidWidgetTree';
import { handleWidgetTask } from '../../src/widgets/widgetTaskHandler';
import { buildDDay, buildPhoto, buildWidgetConfig } from './builders';
import { createTestDevice } from './testDevice';

export const PLATFORMS = ['android', 'ios'];

/** On the test device's default date, Exam is D-5 and Trip is D-10. Only Exam has a photo. */
export const EXAM = buildDDay(buildPhoto());
export const TRIP = buildDDay({ id: 'trip', title: 'Trip', date: '2027-01-17' });
export const EXAM_WIDGET = buildWidgetConfig();
export const TRIP_WIDGET = buildWidgetConfig({ widgetId: '2', ddayId: 'trip' });
export const WIDGET_SEED = { ddays: [EXAM, TRIP], widgets: [EXAM_WIDGET] };

/** Returns a device with `WIDGET_SEED` after one refresh, with no App mounted. */
export async function createWidgetDevice(options) {
  const device = await createTestDevice({ ...WIDGET_SEED, ...options });
  await refreshWidgets(getAppServices(device));
  return device;
}

/** Does what the launcher does when the user adds a widget. */
export function addAndroidWidget(device, widgetId, size = WIDGET_SIZES.small) {
  device.widgetHost.instanceSizes.set(widgetId, size);
  return handleWidgetTask(device, 'WIDGET_ADDED', widgetId);
}

export function removeAndroidWidget(device, widgetId) {
  device.widgetHost.instanceSizes.delete(widgetId);
  return handleWidgetTask(device, 'WIDGET_DELETED', widgetId);
}

export function resizeAndroidWidget(device, widgetId, size) {
  device.widgetHost.instanceSizes.set(widgetId, size);
  return handleWidgetTask(device, 'WIDGET_RESIZED', widgetId);
}

export function listWidgetIds({ database }) {
  return listWidgetConfigs(database).map(({ widgetId }) => widgetId);
}

/** Returns the tree that the widget library sends to its native renderer. */
export function buildAndroidTree({ widgetHost }, widgetId = '1', colorScheme = 'light') {
  return buildWidgetTree(renderAndroidWidget(widgetHost.drawings.get(widgetId))[colorScheme]);
}

function getNodeRect({ margin, width, height }) {
  return { x: margin?.left ?? 0, y: margin?.top ?? 0, width, height };
}

/** Converts #AARRGGBB to rgba(). */
function convertAndroidColor(color) {
  const opacity = parseInt(color.slice(1, 3), 16) / 255;
  return applyOpacity(`#${color.slice(3)}`, Number(opacity.toFixed(2)));
}

function readAndroidWidget(device, widgetId, colorScheme) {
  const { props, children } = buildAndroidTree(device, widgetId, colorScheme);
  const listProps = (type) =>
    children.filter((child) => child.type === type).map((child) => child.props);
  const [image] = listProps('ImageWidget');
  const [background] = listProps('LinearLayoutWidget');
  const texts = listProps('TextWidget');
  return {
    texts: texts.map(({ text }) => text),
    fontSizes: texts.map(({ fontSize }) => fontSize),
    textColor: convertAndroidColor(texts[0].color),
    backgroundColor: convertAndroidColor(background.backgroundColor),
    backgroundRect: getNodeRect(background),
    photoRect: image ? getNodeRect(image) : null,
    imageUri: image ? image.image.uri : null,
    linkUri: props.clickActionData.uri,
  };
}

/** Selects from the snapshot as targets/widget/DDayTimelineProvider.swift does. */
function readIosWidget({ widgetHost, widgetImageStorage, clock }, widgetId, colorScheme, sizeName) {
  const { widgets, chooseMessage, expiredMessage } = widgetHost.snapshot;
  const widget = widgets.find((candidate) => candidate.widgetId === widgetId);
  const { layout, imageFileName } = widget[sizeName];
  const colors = widget[`${colorScheme}Colors`];
  const count = widget.counts?.[getToday(clock)];
  return {
    texts: count ? [widget.title, count.label] : [widget.counts ? expiredMessage : chooseMessage],
    fontSizes: [layout.titleFontSize, layout.countFontSize],
    textColor: applyOpacity(colors.textColor, 1),
    backgroundColor: applyOpacity(colors.backgroundColor, colors.backgroundOpacity),
    backgroundRect: layout.backgroundRect,
    photoRect: layout.photoRect,
    imageUri: imageFileName && widgetImageStorage.resolveUri(imageFileName),
    linkUri: widget.linkUri,
  };
}

/** Returns what the home screen shows, in one shape for the Android tree and the iOS snapshot. */
export function readHomeWidget(
  device,
  widgetId = '1',
  { colorScheme = 'light', sizeName = 'small' } = {},
) {
  return device.platform === 'ios'
    ? readIosWidget(device, widgetId, colorScheme, sizeName)
    : readAndroidWidget(device, widgetId, colorScheme);
}
