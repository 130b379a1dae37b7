const { readXml } = require('./support/androidProject');
const { readText } = require('./support/projectCopy');

const SOURCE_DIRECTORY = 'node_modules/react-native-android-widget/android/src/main';

function readJavaClass(className) {
  return readText(`${SOURCE_DIRECTORY}/java/com/reactnativeandroidwidget/${className}.java`);
}

describe('the installed react-native-android-widget', () => {
  test.each([
    ['generates a random image token', 'RNWidget', 'imageToken = UUID.randomUUID()'],
    ['ends an image name in the token', 'RNWidget', '"_" + imageToken + ".png"'],
    ['deletes previous images after a draw', 'RNWidget', '.deletePreviousImages('],
    ["deletes a removed widget's images", 'RNWidgetProvider', '.deleteWidgetImages('],
    ['serves no sibling of its image directory', 'RNWidgetImageProvider', '+ File.separator'],
    ['uses portrait sizes on phones', 'RNWidgetUtil', 'smallestScreenWidthDp < 600'],
    ['replaces a size of 0 with the minimum size', 'RNWidgetUtil', 'providerInfo.minWidth'],
    ['restores no fragments', 'RNWidgetConfigurationActivity', 'super.onCreate(null)'],
  ])('%s', (_behavior, className, expectedCode) => {
    expect(readJavaClass(className)).toContain(expectedCode);
  });

  test.each(['layout', 'layout-night'])('scales both images to fit in %s', async (directory) => {
    const layout = await readXml(`${SOURCE_DIRECTORY}/res/${directory}/rn_widget.xml`);
    const scaleTypes = layout.ImageView.map((imageView) => imageView.$['android:scaleType']);

    expect(scaleTypes).toEqual(['fitCenter', 'fitCenter']);
  });
});
