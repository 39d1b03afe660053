// Opens the whole app, with its real routes and providers, at a path.
import { renderRouter } from 'expo-router/testing-library';
import path from 'node:path';
import { keychain } from './fakes/secureStore';

export function renderApp(initialUrl = '/', { as }: { as?: { token: string } } = {}) {
  if (as) keychain.items.set('nearby.token', as.token);
  // As the bundle's entry does.
  require('@/features/notifications/backgroundTask');
  // renderRouter turns on fake timers, which would stall real requests and swallow the timers
  // that the app starts with. Its wrapper renders after that, and before the app does.
  return renderRouter(path.join(__dirname, '../../app'), { initialUrl, wrapper: RealTimers });
}

function RealTimers({ children }: { children: React.ReactNode }) {
  jest.useRealTimers();
  return children;
}
