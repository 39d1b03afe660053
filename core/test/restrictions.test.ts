// Whom restrictions admit, and how they read.
import { expect, test } from 'vitest';
import {
  describeRestrictions,
  restrictionPhrase,
  RESTRICTABLE_GENDERS,
  unmetRestriction,
  type Restrictions,
  type Traits,
} from '../src';

const none: Restrictions = { ageGroups: [], genders: [], languages: [] };
const person: Traits = { ageGroup: '25-34', gender: 'woman', languages: ['en', 'fr'] };

test.each<[Partial<Restrictions>, string | null]>([
  [{}, null],
  [{ ageGroups: ['18-24', '25-34'], genders: ['woman'], languages: ['es', 'fr'] }, null],
  [{ ageGroups: ['55+'], genders: ['man'] }, 'ageGroups'],
  [{ ageGroups: ['25-34'], genders: ['man', 'non_binary'] }, 'genders'],
  [{ genders: ['woman'], languages: ['es'] }, 'languages'],
])('%j leaves %s unmet', (limits, unmet) => {
  expect(unmetRestriction({ ...none, ...limits }, person)).toBe(unmet);
});

test('any gender limit excludes "prefer not to say"', () => {
  const undisclosed: Traits = { ...person, gender: 'prefer_not_to_say' };
  expect(unmetRestriction(none, undisclosed)).toBeNull();
  expect(unmetRestriction({ ...none, genders: RESTRICTABLE_GENDERS }, undisclosed)).toBe('genders');
});

test('restrictions read as a sentence, and each as a phrase', () => {
  const limits: Restrictions = {
    ageGroups: ['18-24', '25-34'],
    genders: ['woman', 'non_binary'],
    languages: ['es', 'fr'],
  };
  expect(describeRestrictions(none)).toBe('Open to everyone.');
  expect(describeRestrictions({ ...none, languages: ['es'] })).toBe(
    'Open to people who speak Spanish.',
  );
  expect(describeRestrictions(limits)).toBe(
    'Open to women and non-binary people aged 18–24 or 25–34 who speak Spanish or French.',
  );
  expect(restrictionPhrase(limits, 'ageGroups')).toBe('people aged 18–24 or 25–34');
  expect(restrictionPhrase(limits, 'languages')).toBe('Spanish or French speakers');
});
