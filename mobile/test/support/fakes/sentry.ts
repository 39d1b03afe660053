// Sentry is slow to load, and unused without a DSN. The crash report tests take the real one.
jest.mock('@sentry/react-native', () => ({}));

export {};
