const ES_MODULE_PACKAGES = '@gorhom|@shopify|lucide-react-native|@reduxjs|react-redux|immer|react-error-boundary';

function createProject(platform) {
  const [packagePattern, ...otherPatterns] = require(`jest-expo/${platform}/jest-preset`).transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    testMatch: ['**/*.test.js'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [packagePattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`), ...otherPatterns],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.js'],
  };
}

// The first test of a file compiles React Native's lazily loaded modules.
module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 90_000 };
