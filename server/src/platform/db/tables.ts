// The data model's rows, as Kysely sees them. Areas with tables of their own extend `Tables`.
import type {
  ActivityFields,
  ActivityStatus,
  Device,
  Gender,
  Mark,
  NewReport,
  NotificationType,
  OwnUser,
  ReportedThread,
  ReviewTag,
  StoredActivity,
  TimeOfDay,
  ViewerState,
} from '@nearby/core';
import type { Generated, GeneratedAlways } from 'kysely';

export interface UsersTable {
  id: string;
  phone: string | null;
  phoneVerified: Generated<boolean>;
  /** Null until the profile is saved, and after deletion. */
  displayName: string | null;
  birthDate: string | null;
  gender: Gender | null;
  languages: Generated<string[]>;
  photoUrl: string | null;
  trustScore: Generated<number>;
  ratingAvg: Generated<number>;
  ratingCount: Generated<number>;
  reviewerCount: Generated<number>;
  reviewedActivityCount: Generated<number>;
  positiveCount: Generated<number>;
  negativeCount: Generated<number>;
  tagCounts: Generated<Partial<Record<ReviewTag, number>>>;
  starCounts: Generated<Partial<Record<number, number>>>;
  activitiesAttended: Generated<number>;
  activitiesHosted: Generated<number>;
  activitiesMissed: Generated<number>;
  status: Generated<OwnUser['status']>;
  isModerator: Generated<boolean>;
  privateGuest: Generated<boolean>;
  createdAt: Date;
}

export interface ActivitiesTable extends Omit<ActivityFields, 'startAt'> {
  id: string;
  hostId: string;
  startAt: Date;
  endAt: GeneratedAlways<Date>;
  timezone: string;
  geohash5: string;
  /** The door, where it is for guests only. The other place columns then hold its stand-in. */
  guestPlace: Pick<StoredActivity, 'placeName' | 'address' | 'lat' | 'lon' | 'timezone'> | null;
  words: string;
  /** Both are by the clock at the place. */
  startDate: string;
  timeOfDay: TimeOfDay;
  joinedCount: number;
  /** Whether those whose request was unanswered at the start have been told. */
  requestsLapsed: Generated<boolean>;
  /** Stays `published` from the end until the sweep: read it through `statusAt`. */
  status: Generated<ActivityStatus>;
  cancelledAt: Date | null;
  cancelReason: Generated<string>;
  idempotencyKey: string | null;
  /** When its time or place last changed. */
  movedAt: Date | null;
  seriesId: string | null;
  /** Which date of its series it is: see `Schedule`. */
  seriesWeek: number | null;
  /** The later activity of which its guests have been told. */
  invitedTo: string | null;
  createdAt: Date;
  updatedAt: Date;
}

export interface ParticipationsTable {
  activityId: string;
  userId: string;
  role: 'host' | 'guest';
  state: Exclude<ViewerState, 'none'>;
  /** Order of arrival within the activity, which timestamps could tie. The host's is 0. */
  turn: number;
  joinedAt: Date;
  /** The person's own word, once they have given it. */
  went: boolean | null;
  reviewsDone: Generated<boolean>;
  /** Settled when the review window closes. */
  missed: Generated<boolean>;
}

export interface Tables {
  users: UsersTable;
  sessions: {
    tokenHash: string;
    userId: string;
    createdAt: Date;
    lastUsedAt: Date;
    revokedAt: Date | null;
  };
  media: {
    url: string;
    ownerId: string;
    /** Whether a profile or an activity has ever shown it. */
    wasUsed: Generated<boolean>;
    createdAt: Date;
  };
  activities: ActivitiesTable;
  participations: ParticipationsTable;
  reviews: {
    id: string;
    activityId: string;
    /** Null once the author's account is deleted. */
    reviewerId: string | null;
    revieweeId: string;
    /** The reviewee, or the later account on their number. Null once its author has replaced it. */
    countsFor: string | null;
    stars: number;
    tags: ReviewTag[];
    createdAt: Date;
  };
  marks: { activityId: string; markerId: string | null; markedId: string; mark: Mark };
  /** `settleAt` is null once attendance is settled. */
  completions: { activityId: string; settleAt: Date | null };
  blocks: {
    blockerId: string;
    blockedId: string;
    /** The id that was blocked, once the block has followed its number to a new account. */
    formerId: string | null;
    /** The only id of the two that the blocker may learn. */
    listedId: GeneratedAlways<string>;
    /** As the blocker saw them then. Null if they could not, and once the account is deleted. */
    seenName: string | null;
    seenPhotoUrl: string | null;
    createdAt: Date;
  };
  reports: Omit<NewReport, 'messageId'> & {
    id: string;
    sequence: Generated<number>;
    reporterId: string | null;
    /** Filed by the word filter. */
    isAutomatic: Generated<boolean>;
    /** Who answers for it: the reported person, or the activity's host. */
    subjectId: string;
    /** The same reporter's earlier report, with which this one is queued and decided. */
    addsTo: string | null;
    /** The target as it was reported. The name is null where there is no such copy. */
    seenName: string | null;
    seenDescription: string;
    seenPlace: string;
    seenPhotoUrl: string | null;
    messageId: string | null;
    seenThread: ReportedThread | null;
    state: Generated<'open' | 'dismissed' | 'actioned'>;
    decidedAt: Date | null;
    createdAt: Date;
  };
  notifications: {
    id: string;
    sequence: Generated<number>;
    userId: string;
    type: NotificationType;
    activityId: string;
    /** Named when the entry is read, so that no name outlives its account. */
    actorId: string | null;
    detail: string;
    read: Generated<boolean>;
    createdAt: Date;
  };
  devices: Omit<Device, 'replaces'> & {
    userId: string;
    sessionHash: string | null;
    registeredAt: Date;
  };
}
