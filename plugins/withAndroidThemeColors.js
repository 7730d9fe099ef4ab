const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} = require('expo/config-plugins');

function assignColors(config, colors) {
  for (const [name, value] of Object.entries(colors)) {
    config.modResults = AndroidConfig.Colors.assignColorValue(config.modResults, { name, value });
  }
  return config;
}

/**
 * Gives Android's dialogs and text cursors the app's accent, and the window a dark background in dark mode.
 * The date picker's own plugin is unsuitable: it derives its dialog from the light theme in both modes.
 */
module.exports = function withAndroidThemeColors(appConfig, { light, dark }) {
  const lightConfig = withAndroidColors(appConfig, (config) => assignColors(config, light));
  const darkConfig = withAndroidColorsNight(lightConfig, (config) => assignColors(config, dark));
  return withAndroidStyles(darkConfig, (config) => {
    config.modResults = AndroidConfig.Styles.assignStylesValue(config.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorAccent',
    });
    return config;
  });
};
