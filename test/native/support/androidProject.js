const { AndroidConfig, XML } = require('expo/config-plugins');

const { readText } = require('./projectCopy');

const MAIN_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const RESOURCE_DIRECTORY = 'android/app/src/main/res';

/** Returns the root element, with attributes in `$` and an array for each child tag. */
async function readXml(filePath) {
  const [rootElement] = Object.values(await XML.parseXMLAsync(readText(filePath)));
  return rootElement;
}

function readResource(resourcePath) {
  return readXml(`${RESOURCE_DIRECTORY}/${resourcePath}.xml`);
}

async function readApplication() {
  const manifest = await readXml(MAIN_MANIFEST_PATH);
  return AndroidConfig.Manifest.getMainApplicationOrThrow({ manifest });
}

function getAndroidName(element) {
  return element.$['android:name'];
}

function findByAndroidName(elements, name) {
  return elements.find((element) => getAndroidName(element) === name);
}

module.exports = {
  MAIN_MANIFEST_PATH,
  RESOURCE_DIRECTORY,
  findByAndroidName,
  getAndroidName,
  readApplication,
  readResource,
  readXml,
};
