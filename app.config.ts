import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const config: ExpoConfig = {
  name: 'Tautline',
  slug: 'tautline',
  scheme: 'tautline',
  version,
  userInterfaceStyle: 'automatic',
  plugins: ['expo-router'],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
