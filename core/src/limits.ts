// Every policy figure, in one place.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const LIMITS = {
  adultAge: 18,
  oldestAge: 120,
  displayName: { min: 2, max: 40 },
  title: { min: 3, max: 80 },
  description: { max: 1000 },
  placeName: { min: 1, max: 120 },
  address: { max: 300 },
  placeQuery: { max: 120 },
  reportNote: { max: 500 },
  message: { min: 1, max: 500 },
  cancelReason: { max: 500 },
  thread: {
    quickLeadHours: 2,
    openHours: 24,
    keptDays: 30,
    deletedKeptHours: 24,
    reportedBefore: 4,
  },
  quoted: 100,
  languages: { max: 20 },
  spots: { min: 2, max: 50 },
  durationMin: { min: 15, max: 7 * 24 * 60 },
  startLeadMin: 30,
  startAheadYears: 2,
  upcomingHosted: 10,
  series: { datesAhead: 2, emptyDates: 3 },
  lastCallHours: 2,
  reviewWindowDays: 7,
  tagsPerReview: 4,
  attendance: { marksToOverrule: 2, lateMoveHours: 24 },
  meetingsShown: 3,
  radiusKm: { min: 5, max: 100, default: 25 },
  page: { default: 20, max: 100 },
  searchWords: { max: 80 },
  counted: 1000,
  mapPins: 5000,
  alerts: { searches: 5, hosts: 50, matchesPerDay: 5 },
  jsonBodyBytes: 64 * 1024,
  photo: {
    bytes: 10 * 1024 * 1024,
    pixels: 50_000_000,
    uploadedSide: 16_384,
    /** By how it is decoded: a few rows at a time, whole, or whole and several times over. */
    decodedBytes: { inRows: 200_000_000, whole: 50_000_000, avif: 20_000_000 },
    longestSide: 1600,
    serverUploadsAtOnce: 100,
    /** Longer than a draft on a phone would sensibly wait for Publish. */
    unusedDays: 30,
  },
  code: { length: 6, validMin: 10, resendSec: 60, wrongTries: 5, lockMin: 15, reviewerDays: 30 },
  codesSent: { perNumberHour: 5, perNumberDay: 10, perAddressHour: 30 },
  sessionIdleDays: 30,
  perAccount: {
    requestsPerMinute: 600,
    photosPerDay: 60,
    uploadsAtOnce: 3,
    reportsPerDay: 30,
    joinsPerDay: 40,
    messagesPerMinute: 20,
  },
  inbox: { entries: 500, unreadEdits: 5 },
  formerNumberDays: 30,
  /** How long a score under the starting one follows a deleted account's number. */
  lowScoreDays: 365,
  reportCopyDays: 30,
} as const;

export const REMINDER_LEADS_MIN = [15, 60, 1440] as const;
export type ReminderLeadMin = (typeof REMINDER_LEADS_MIN)[number];
