import fs from 'node:fs';
import path from 'node:path';

import appIdentity from '../../src/constants/appIdentity.json';
import { WIDGET_IMAGE_DIRECTORY, WIDGET_SNAPSHOT_PATH } from '../../src/constants/widget';
import { getAppServices } from '../../src/services/appServices';
import { refreshWidgets } from '../../src/services/widgets/refreshWidgets';
import { NEW_WIDGET_LINK } from '../../src/utils/appLinks';
import { buildDDay, buildPhoto, buildWidgetConfig } from '../support/builders';
import { createTestDevice } from '../support/testDevice';

const JSON_TYPES = { String: 'string', Bool: 'boolean', Double: 'number', CGFloat: 'number' };

function readSwiftSource(fileName) {
  return fs.readFileSync(path.join(__dirname, '../../targets/widget', fileName), 'utf8');
}

/** Returns one "path: JSON type" line for each value that the Swift type `typeName` accepts. */
function describeSwiftType(typeName, valuePath) {
  if (typeName.endsWith('?')) {
    return [`${valuePath}: null`, ...describeSwiftType(typeName.slice(0, -1), valuePath)];
  }
  if (typeName in JSON_TYPES) return [`${valuePath}: ${JSON_TYPES[typeName]}`];

  const [, keyType, elementType] = typeName.match(/^\[(String: )?(.+)\]$/) ?? [];
  if (elementType) return describeSwiftType(elementType, valuePath + (keyType ? '.<date>' : '[]'));

  const structPattern = new RegExp(`struct ${typeName}: Decodable \\{(.*?)\\}`, 's');
  const [, structBody] = readSwiftSource('Snapshot.swift').match(structPattern);
  return [...structBody.matchAll(/(?:let|var) (\w+): (.+)/g)].flatMap(([, fieldName, fieldType]) =>
    describeSwiftType(fieldType, `${valuePath}.${fieldName}`),
  );
}

/** Returns one "path: JSON type" line for each primitive in `value`. */
function describeJsonValue(value, valuePath) {
  if (value === null) return [`${valuePath}: null`];
  if (typeof value !== 'object') return [`${valuePath}: ${typeof value}`];
  return Object.entries(value).flatMap(([key, child]) => {
    const segment = Array.isArray(value) ? '[]' : `.${key.replace(/^\d{4}-\d\d-\d\d$/, '<date>')}`;
    return describeJsonValue(child, valuePath + segment);
  });
}

/** Writes a snapshot with a widget in each state: both photo layouts, no photo and no D-day. */
async function writeSnapshot() {
  const device = await createTestDevice({
    platform: 'ios',
    ddays: [buildDDay(buildPhoto()), buildDDay({ id: 'trip' })],
    widgets: [
      buildWidgetConfig({ widgetId: '1' }),
      buildWidgetConfig({ widgetId: '2', layout: 'textOnPhoto', bgColor: '#102030' }),
      buildWidgetConfig({ widgetId: '3', ddayId: 'trip' }),
      buildWidgetConfig({ widgetId: '4', ddayId: null }),
    ],
  });
  await refreshWidgets(getAppServices(device));
  return device.widgetHost.snapshot;
}

test('the snapshot has exactly the fields, types and optionality of Snapshot.swift', async () => {
  const writtenLines = new Set(describeJsonValue(await writeSnapshot(), 'snapshot'));

  expect([...writtenLines].sort()).toEqual(describeSwiftType('Snapshot', 'snapshot').sort());
});

test('every color in the snapshot is #RRGGBB, the format that Swift parses', async () => {
  const { widgets } = await writeSnapshot();
  const colors = widgets
    .flatMap(({ lightColors, darkColors }) => [lightColors, darkColors])
    .flatMap(({ textColor, backgroundColor }) => [textColor, backgroundColor]);

  expect(colors).toEqual(Array(16).fill(expect.stringMatching(/^#[\dA-F]{6}$/i)));
});

test.each([
  ['SharedContainer.swift', 'appGroup', appIdentity.iosAppGroup],
  ['SharedContainer.swift', 'snapshotPath', WIDGET_SNAPSHOT_PATH],
  ['SharedContainer.swift', 'imageDirectory', WIDGET_IMAGE_DIRECTORY],
  ['DDayTimelineProvider.swift', 'newWidgetLink', NEW_WIDGET_LINK],
])('%s sets %s to the TypeScript value %s', (fileName, constantName, expectedValue) => {
  expect(readSwiftSource(fileName)).toContain(`let ${constantName} = "${expectedValue}"`);
});
