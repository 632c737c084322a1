const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's defaults, with a debug id in each bundle so that Sentry can find its source map.
module.exports = getSentryExpoConfig(__dirname);
