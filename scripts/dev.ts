// The server and Expo's development server side by side, each reloading on a change.
import { run } from './run';

const serverUrl = `http://127.0.0.1:${process.env.PORT ?? 3000}`;
const flags = process.argv.slice(2).join(' ');

await Promise.all([
  run(`node --watch --import tsx server/src/app/cli/main.ts serve --local ${flags}`),
  run('npx expo start', {
    cwd: 'mobile',
    env: { APP_VARIANT: 'development', SERVER_URL: process.env.SERVER_URL ?? serverUrl },
  }),
]);
