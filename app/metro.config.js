const {execFileSync} = require('node:child_process');
const path = require('node:path');
const {getDefaultConfig} = require('expo/metro-config');

execFileSync(process.execPath, [path.join(__dirname, '../scripts/hall.js')], {
  stdio: 'inherit',
});

// Expo's defaults already cover the workspaces and the hoisted node_modules.
const config = getDefaultConfig(__dirname);
config.watchFolders.push(path.join(__dirname, '../locales'));

// Paper asks for an icon font that the app does not ship: Heroicons stand in for it.
const PAPER_ICON_FONT = '@react-native-vector-icons/material-design-icons';
const PAPER_ICONS = path.join(__dirname, 'src/platform/paperIcons.jsx');

config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    name === PAPER_ICON_FONT ? PAPER_ICONS : name,
    platform,
  );

module.exports = config;
