// A test that the type check runs: it fails if a line that is marked as wrong compiles.
import type { ActivityDetail, CallAnswer, CallArguments, CallName, OwnUser } from '../src';

declare function call<Name extends CallName>(
  name: Name,
  ...input: CallArguments<Name>
): CallAnswer<Name>;

call('POST /activities/:id/join', { params: { id: 'a' } }) satisfies ActivityDetail;
call('GET /me');
call('GET /notifications');
call('GET /places', { query: { q: 'Oslo', lat: 59.9, lon: 10.7 } });
call('PATCH /activities/:id', { params: { id: 'a' }, body: { spots: 4 } });
// @ts-expect-error No such path.
call('GET /activity');
// @ts-expect-error No such method.
call('PUT /blocks');
// @ts-expect-error The id is missing.
call('POST /activities/:id/join');
// @ts-expect-error The search text is missing.
call('GET /places', { query: { lat: 59.9, lon: 10.7 } });
// @ts-expect-error No such order.
call('GET /activities', { query: { sort: 'best' } });
// @ts-expect-error Spots are a number.
call('PATCH /activities/:id', { params: { id: 'a' }, body: { spots: '4' } });
// @ts-expect-error No such field.
call('POST /blocks', { body: { userId: 'a', forever: true } });
// @ts-expect-error This call has no body.
call('GET /me', { body: {} });
// @ts-expect-error Other people's profiles are not accounts.
call('GET /users/:id', { params: { id: 'a' } }) satisfies OwnUser;
