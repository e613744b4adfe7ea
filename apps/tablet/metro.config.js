const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const root = path.resolve(__dirname, '../..');

config.watchFolders = [path.join(root, 'node_modules'), path.join(root, 'packages')];
config.resolver.assetExts.push('wasm');

// A module is run when it is first used, not when the app starts.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// In a browser an icon is plain SVG, which is drawn in a fraction of the time that react-native-svg takes.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    platform === 'web' ? name.replace(/^lucide-react-native\//, 'lucide-react/') : name,
    platform,
  );

module.exports = config;
