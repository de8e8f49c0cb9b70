const babel = (platform) => ({
  presets: ['babel-preset-expo'],
  plugins: ['dynamic-import-node'],
  caller: { name: 'metro', bundler: 'metro', platform },
});

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test/native'],
  setupFilesAfterEnv: ['<rootDir>/test/native/network.ts', '<rootDir>/test/native/phone.ts'],
  // The first four are the preset's own; the others come only as ES modules.
  transformIgnorePatterns: [
    '/node_modules/(?!@?react-native|@?expo|@react-navigation|standard-navigation|ky|marked|uuid|lucide|content-disposition|@shopify)',
  ],
  transform: {
    '\\.[jt]sx?$': ['babel-jest', babel(platform)],
    '\\.mjs$': ['babel-jest', babel(platform)],
  },
});

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: './test/native/start-server.js',
  globalTeardown: './test/native/stop-server.js',
  testTimeout: 120_000,
  maxWorkers: 2,
};
