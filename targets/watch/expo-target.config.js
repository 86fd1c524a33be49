const { colors, cueKindColors } = require('../../src/theme');

const { accent, onAccent, muted, success, warning, danger } = colors;

/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch',
  name: 'CuelineWatch',
  displayName: 'Cueline',
  bundleIdentifier: '.watchkitapp',
  deploymentTarget: '10.0',
  icon: '../../assets/icon.png',
  entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  // Each entry becomes a color set in the asset catalog, which Theme.swift reads by name.
  colors: { $accent: accent, onAccent, muted, success, warning, danger, ...cueKindColors },
};
