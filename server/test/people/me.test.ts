import { expect, test } from 'vitest';
import { PROFILE, testServer } from '../support';

const { signIn, signUp, clock } = await testServer();

test('a new account is empty until its profile is saved', async () => {
  const person = await signIn();
  const { id, phone } = person;
  expect((await person.get('/me')).body).toMatchObject({
    id,
    phone,
    phoneVerified: true,
    isNew: true,
    displayName: null,
    trustScore: 50,
  });

  const typed = { ...PROFILE, displayName: '  Zoë \n K ', languages: ['EN', 'en', 'de'] };
  const saved = await person.put('/me', { ...typed, isModerator: true, trustScore: 100 });
  expect(saved.body).toMatchObject({
    displayName: 'Zoë K',
    languages: ['en', 'de'],
    birthDate: '1996-05-01',
    ageGroup: '25-34',
    isNew: false,
    isModerator: false,
    trustScore: 50,
  });
  expect((await person.get('/me')).body).toEqual(saved.body);
});

test('an edit changes only the fields that it names, and cannot stand in for a first profile', async () => {
  const person = await signUp();
  const before = (await person.get('/me')).body;
  expect((await person.patch('/me', {})).body).toEqual(before);
  const edited = await person.patch('/me', { languages: ['PT'], trustScore: 100 });
  expect(edited.body).toEqual({ ...before, languages: ['pt'] });
  for (const wrong of [{ birthDate: '2020-01-01' }, { displayName: null }, { languages: [] }])
    expect((await person.patch('/me', wrong)).status).toBe(400);
  expect((await (await signIn()).patch('/me', { displayName: 'Ben' })).status).toBe(403);
});

test('someone is 18 from the first moment of their birthday in UTC', async () => {
  clock.set('2027-01-06T23:59:59.999Z');
  const person = await signIn();
  const profile = { ...PROFILE, birthDate: '2009-01-07' };
  const { status, body } = await person.put('/me', profile);
  expect([status, body.error.fields.birthDate]).toEqual([
    400,
    expect.stringContaining('18 or over'),
  ]);
  clock.advance(1);
  expect((await person.put('/me', profile)).body.ageGroup).toBe('18-24');
});

test.each([
  ['displayName', 'A'],
  ['displayName', 'x'.repeat(41)],
  ['displayName', 'Deleted account'],
  ['displayName', ' ＤＥＬÉＴＥＤ  acc\u200Dount.'],
  ['displayName', 'unavailable account'],
  ['birthDate', '1990-02-30'],
  ['birthDate', '0000-01-01'],
  ['birthDate', '1990-05-01T00:00:00Z'],
  ['gender', 'other'],
  ['languages', []],
  ['languages', ['zz']],
  ['photoUrl', 'https://example.com/me.jpg'],
])('%s %j is refused beside its field, and nothing changes', async (field, value) => {
  const person = await signUp();
  const { status, body } = await person.put('/me', { ...PROFILE, [field]: value });
  expect([status, body.error.fields]).toEqual([400, { [field]: body.error.message }]);
  expect((await person.get('/me')).body).toMatchObject(PROFILE);
});
