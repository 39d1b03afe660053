// An install from a git URL runs `prepare` and never `prepack`, so this is where it gets its build.
import { spawnSync } from 'node:child_process';
import path from 'node:path';

// npm also runs `prepare` after every install inside a checkout, which should stay quick.
const startedOutside = path.relative('.', process.env.INIT_CWD ?? '.').startsWith('..');

if (startedOutside) {
  process.exit(spawnSync('npm run -s build', { shell: true, stdio: 'inherit' }).status ?? 1);
}
