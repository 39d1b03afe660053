// Runs a command with TEST_DATABASE_URL naming a throwaway PostgreSQL server.
import { startPostgres } from '../e2e/support/postgres';
import { succeeds } from './run';

const postgres = await startPostgres({ max_connections: '300', fsync: 'off' });
const env = { TEST_DATABASE_URL: postgres.url };
process.exitCode = (await succeeds(process.argv.slice(2).join(' '), { env })) ? 0 : 1;
await postgres.remove();
