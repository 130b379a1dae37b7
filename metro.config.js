const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// React Native's own defaults. They give less bytecode than Expo's, and evaluate a module on first
// use, so Android's widget task loads no screen. Expo's tree shaking is known to break Reanimated.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: true },
});

module.exports = config;
