// Gives every test a phone on which nobody is signed in.
import { act, cleanup, configure } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import path from 'node:path';

// Long enough for a busy machine, where the first wait also covers compiling the screen.
configure({ asyncUtilTimeout: 20_000 });

// React records a stack for every element, and Jest would have each be 100 frames deep.
Error.stackTraceLimit = 15;

// Answers from a real server arrive whenever they do, which React would report as outside act().
const reportError = console.error;
console.error = (...details) => {
  if (!String(details[0]).includes('not wrapped in act')) reportError(...details);
};

afterEach(async () => {
  const { onlineManager } = require('@tanstack/react-query');
  const { endSession, useSession } = require('@/store/session');
  require('@/data/savedQueries');
  cleanup();
  await act(() => endSession());
  useSession.setState(useSession.getInitialState(), true);
  onlineManager.setOnline(true);
  await require('./server').cancelPublished();
  const folder = path.join(__dirname, 'fakes');
  for (const file of readdirSync(folder)) require(path.join(folder, file)).reset?.();
});
