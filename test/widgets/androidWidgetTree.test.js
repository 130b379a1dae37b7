import { buildWidgetConfig } from '../support/builders';
import { buildAndroidTree, createWidgetDevice } from '../support/widgets';

async function buildTree(configFields) {
  return buildAndroidTree(await createWidgetDevice({ widgets: [buildWidgetConfig(configFields)] }));
}

test('the root has the size of the widget, a spoken label and the link to Detail', async () => {
  const { props } = await buildTree();

  expect(props).toMatchObject({
    width: 158,
    height: 158,
    overflow: 'hidden',
    accessibilityLabel: 'Exam, 5 days left',
    clickAction: 'OPEN_URI',
    clickActionData: { uri: 'tillsince://dday/exam' },
  });
});

test.each([
  ['photoTop', ['LinearLayoutWidget', 'ImageWidget', 'TextWidget', 'TextWidget']],
  ['textOnPhoto', ['ImageWidget', 'LinearLayoutWidget', 'TextWidget', 'TextWidget']],
])('layout %s draws %j from back to front', async (layout, expectedTypes) => {
  const { children } = await buildTree({ layout });

  expect(children.map(({ type }) => type)).toEqual(expectedTypes);
});

test('photoTop has the photo above the name, and the name above the count', async () => {
  const { children } = await buildTree({ textSize: 20 });

  expect(children.slice(1).map(({ props }) => props)).toMatchObject([
    { margin: { top: 0 }, imageWidth: 158, imageHeight: expect.closeTo(98.6) },
    { margin: { left: 8, top: expect.closeTo(106.6) }, text: 'Exam', allowFontScaling: false },
    { margin: { left: 8, top: expect.closeTo(122) }, text: 'D-5', allowFontScaling: false },
  ]);
});

test('a widget without a D-day has one text that shrinks to fit and is also its spoken label', async () => {
  const { props, children } = await buildTree({ ddayId: null });

  expect(props.accessibilityLabel).toBe('Tap to choose a D-day');
  expect(children.slice(1)).toMatchObject([
    { props: { text: 'Tap to choose a D-day', width: 158, adjustsFontSizeToFit: true } },
  ]);
});
