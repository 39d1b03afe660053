// The console's frame: sign-in, then a header over the queue or the log.
import { useSyncExternalStore } from 'react';
import { signOut } from './api';
import { Button } from './components/Button';
import { Log } from './log/Log';
import { Outcome } from './log/Outcome';
import { useActing, useQueue } from './moderation';
import { Queue } from './queue/Queue';
import { useSession } from './session';
import { SignIn } from './signIn/SignIn';

function followAddress(listener: () => void) {
  addEventListener('hashchange', listener);
  return () => removeEventListener('hashchange', listener);
}

function Desk() {
  const onLog = useSyncExternalStore(followAddress, () => location.hash === '#log');
  const queue = useQueue();
  const acting = useActing();
  const openCount = queue.data?.pages.at(-1)?.openCount;

  return (
    <>
      <header className="masthead">
        <div className="column">
          <h1>Nearby moderation</h1>
          <nav aria-label="Sections">
            <a href="#queue" aria-current={!onLog && 'page'}>
              {openCount ? `Queue (${openCount})` : 'Queue'}
            </a>
            <a href="#log" aria-current={onLog && 'page'}>
              Log
            </a>
          </nav>
          <Button look="glass" onClick={() => signOut()}>
            Sign out
          </Button>
        </div>
      </header>
      <main className="column stack">
        {onLog ? <Log acting={acting} /> : <Queue queue={queue} acting={acting} />}
      </main>
      <Outcome acting={acting} />
    </>
  );
}

export function Console() {
  const { token, endedBecause } = useSession();
  return token ? <Desk /> : <SignIn endedBecause={endedBecause} />;
}
