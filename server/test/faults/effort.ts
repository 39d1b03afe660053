// How hard these tests try. `npm run test:soak` and `test:input` raise the defaults.
const setting = (name: string, fallback: number) => Number(process.env[name] ?? fallback);

export const SEED = setting('FAULT_SEED', 2027);
/** How often a soak kills its server or its database. */
export const ROUNDS = setting('FAULT_ROUNDS', 2);
/** Bad requests for each field of each route. */
export const CASES = setting('FAULT_CASES', 10);
