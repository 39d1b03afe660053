// The product's fixed sets of values, with the words that people see for them.

const valuesOf = <Value extends string>(labels: Record<Value, string>) =>
  Object.keys(labels) as [Value, ...Value[]];

export const CATEGORY_LABELS = {
  sports: 'Sports',
  fitness: 'Fitness',
  outdoors: 'Outdoors & hiking',
  wellness: 'Yoga & wellness',
  food: 'Food & drink',
  coffee: 'Coffee',
  arts: 'Arts',
  photography: 'Photography',
  music: 'Music',
  gaming: 'Gaming',
  tech: 'Tech',
  learning: 'Learning',
  nightlife: 'Nightlife',
  travel: 'Travel',
  other: 'Other',
};
export type Category = keyof typeof CATEGORY_LABELS;
export const CATEGORIES = valuesOf(CATEGORY_LABELS);

export const GENDER_LABELS = {
  woman: 'Woman',
  man: 'Man',
  non_binary: 'Non-binary',
  prefer_not_to_say: 'Prefer not to say',
};
export type Gender = keyof typeof GENDER_LABELS;
export const GENDERS = valuesOf(GENDER_LABELS);

/** A gender limit always excludes "prefer not to say", so it cannot be one of its values. */
export const RESTRICTABLE_GENDER_LABELS = {
  woman: 'women',
  man: 'men',
  non_binary: 'non-binary people',
};
export type RestrictableGender = keyof typeof RESTRICTABLE_GENDER_LABELS;
export const RESTRICTABLE_GENDERS = valuesOf(RESTRICTABLE_GENDER_LABELS);

export const AGE_GROUP_LABELS = {
  '18-24': '18–24',
  '25-34': '25–34',
  '35-44': '35–44',
  '45-54': '45–54',
  '55+': '55+',
};
export type AgeGroup = keyof typeof AGE_GROUP_LABELS;
export const AGE_GROUPS = valuesOf(AGE_GROUP_LABELS);

export const REVIEW_TAG_LABELS = {
  friendly: 'Friendly',
  punctual: 'Punctual',
  fun: 'Fun',
  trustworthy: 'Trustworthy',
  helpful: 'Helpful',
  respectful: 'Respectful',
};
export type ReviewTag = keyof typeof REVIEW_TAG_LABELS;
export const REVIEW_TAGS = valuesOf(REVIEW_TAG_LABELS);

export const REPORT_REASON_LABELS = {
  harassment: 'Harassment',
  fake: 'Fake',
  unsafe: 'Unsafe',
  spam: 'Spam',
  other: 'Other',
};
export type ReportReason = keyof typeof REPORT_REASON_LABELS;
export const REPORT_REASONS = valuesOf(REPORT_REASON_LABELS);

export const TIME_OF_DAY_LABELS = {
  morning: 'Morning',
  afternoon: 'Afternoon',
  evening: 'Evening',
};
export type TimeOfDay = keyof typeof TIME_OF_DAY_LABELS;
export const TIMES_OF_DAY = valuesOf(TIME_OF_DAY_LABELS);

export const REPEAT_LABELS = { weekly: 'Weekly', fortnightly: 'Every 2 weeks' };
export type Repeat = keyof typeof REPEAT_LABELS;
export const REPEATS = valuesOf(REPEAT_LABELS);

export const PLACE_VISIBILITIES = ['public', 'guests'] as const;

export const ACTIVITY_STATUSES = ['published', 'cancelled', 'completed', 'hidden'] as const;
export type ActivityStatus = (typeof ACTIVITY_STATUSES)[number];

export const VIEWER_STATES = ['none', 'joined', 'waiting', 'left', 'removed'] as const;
export type ViewerState = (typeof VIEWER_STATES)[number];

export const NOTIFICATION_TYPES = [
  'edited',
  'cancelled',
  'joined',
  'blockedJoined',
  'left',
  'requested',
  'declined',
  'spotOpen',
  'invited',
  'seriesStopped',
  'removed',
  'promoted',
  'restored',
  'match',
  'message',
  'reminder',
  'reviewPrompt',
  'reviewSummary',
] as const;
export type NotificationType = (typeof NOTIFICATION_TYPES)[number];
