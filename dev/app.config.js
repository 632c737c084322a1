const path = require('node:path');
const { getConfig } = require('expo/config');

const { name, slug, scheme, version, userInterfaceStyle, experiments } = getConfig(
  path.join(__dirname, '..'),
).exp;

module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  platforms: ['web'],
  experiments: { reactCompiler: experiments.reactCompiler },
};
