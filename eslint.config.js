const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

/** A layer may import only the layers after it. */
const LAYERS = ['components', 'hooks', 'redux', 'services', 'constants'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
  message: `Imports run one way: ${LAYERS.join(' → ')}.`,
}));

const productionZone = {
  target: ['./src', './modules', './index.ts'],
  from: ['./dev', './tests', './scripts'],
  message: 'Production code must not import development code.',
};

const deviceZone = {
  target: ['./src/App.tsx', './src/components', './src/hooks', './src/redux'],
  from: ['./src/services/device', './modules'],
  message: 'Use the Services object that the entry point passes in.',
};

const deviceModulePattern = {
  group: ['expo', 'expo-*', '!expo-font', '!expo-status-bar', '@react-native-async-storage/*'],
  message: 'Only src/services/device imports device modules.',
};

const frameworkPattern = {
  group: ['react', 'react-*', 'expo', 'expo-*', '@expo/*', '@react-*/*', '@reduxjs/*'],
  message: 'Rules and constants import no React, Expo or Redux.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'build', 'coverage', 'screenshots']),
  expoConfig,
  {
    files: ['*.js', 'dev/*.js', 'plugins/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, productionZone, deviceZone] },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: [...TEST_FILES, 'src/services/device/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [deviceModulePattern] }] },
  },
  {
    files: ['src/services/**', 'src/constants/**'],
    ignores: [...TEST_FILES, 'src/services/device/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [frameworkPattern] }] },
  },
]);
