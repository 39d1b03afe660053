import { expect, test } from 'vitest';
import { CALLS, requestLine } from '../src';

test.each(Object.entries(CALLS))('%s has a schema for each parameter of its path', (name, call) => {
  const inPath = [...name.matchAll(/:(\w+)/g)].map(([, key]) => key);
  expect('params' in call ? Object.keys(call.params.shape) : []).toEqual(inPath);
});

test('what a person typed cannot leave its place in the address', () => {
  expect(requestLine('GET /users/:id', { params: { id: '../me?x' } })).toEqual({
    method: 'GET',
    url: '/users/..%2Fme%3Fx',
  });
  const query = { q: 'a&b +é', category: ['food', 'arts'], lat: 0, cursor: undefined };
  expect(requestLine('GET /places', { query }).url).toBe(
    '/places?q=a%26b%20%2B%C3%A9&category=food%2Carts&lat=0',
  );
});
