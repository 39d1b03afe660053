// People, activities and what links them. The figures are spelled out because a migration is frozen.

export default [
  `create table users (
    id uuid primary key,
    phone text unique,
    phone_verified boolean not null default true,
    display_name text,
    birth_date date,
    gender text,
    languages text[] not null default '{}',
    photo_url text,
    trust_score smallint not null default 50,
    rating_avg double precision not null default 0,
    rating_count integer not null default 0,
    reviewer_count integer not null default 0,
    positive_count integer not null default 0,
    negative_count integer not null default 0,
    tag_counts jsonb not null default '{}',
    activities_attended integer not null default 0,
    activities_hosted integer not null default 0,
    status text not null default 'active',
    is_moderator boolean not null default false,
    created_at timestamptz not null,
    constraint phone_is_e164 check (phone ~ '^\\+[1-9][0-9]{5,16}$'),
    constraint name_length check (char_length(display_name) between 2 and 40),
    constraint known_gender check (gender in ('woman', 'man', 'non_binary', 'prefer_not_to_say')),
    constraint known_user_status check (status in ('active', 'suspended', 'deleted')),
    constraint profile_is_whole check (
      (display_name is null and birth_date is null and gender is null and languages = '{}')
      or (num_nulls(display_name, birth_date, gender) = 0 and languages <> '{}')),
    constraint deleted_is_erased check (case when status = 'deleted'
      then num_nonnulls(phone, display_name, photo_url) = 0 else phone is not null end),
    constraint score_follows_reviews check (
      trust_score = greatest(0, least(100, 50 + 3 * positive_count - 5 * negative_count))),
    constraint review_totals_agree check (
      positive_count + negative_count <= rating_count and reviewer_count <= rating_count)
  )`,

  `create table sessions (
    token_hash text primary key,
    user_id uuid not null references users,
    created_at timestamptz not null,
    last_used_at timestamptz not null,
    revoked_at timestamptz
  )`,
  `create index sessions_by_user on sessions (user_id)`,

  `create table media (
    url text primary key,
    owner_id uuid not null references users,
    created_at timestamptz not null
  )`,
  `create index media_by_owner on media (owner_id, created_at)`,

  `create table activities (
    id uuid primary key,
    host_id uuid not null references users,
    category text not null,
    title text not null,
    description text not null,
    photo_url text,
    start_at timestamptz not null,
    duration_min integer not null,
    end_at timestamptz not null generated always as (
      (start_at at time zone 'UTC' + duration_min * interval '1 minute') at time zone 'UTC') stored,
    timezone text not null,
    place_name text not null,
    address text not null,
    lat double precision not null,
    lon double precision not null,
    geohash5 text collate "C" not null,
    spots smallint not null,
    joined_count smallint not null,
    age_groups text[] not null,
    genders text[] not null,
    languages text[] not null,
    status text not null default 'published',
    idempotency_key text,
    created_at timestamptz not null,
    updated_at timestamptz not null,
    constraint known_category check (category in ('sports', 'fitness', 'outdoors', 'wellness',
      'food', 'coffee', 'arts', 'photography', 'music', 'gaming', 'tech', 'learning', 'nightlife',
      'travel', 'other')),
    constraint title_length check (char_length(title) between 3 and 80),
    constraint description_length check (char_length(description) <= 1000),
    constraint duration_range check (duration_min between 15 and 10080),
    constraint place_on_earth check (lat between -90 and 90 and lon between -180 and 180),
    constraint spots_range check (spots between 2 and 50),
    constraint joined_within_spots check (joined_count between 0 and spots),
    constraint known_age_groups check (age_groups <@ '{18-24,25-34,35-44,45-54,55+}'),
    constraint known_genders check (genders <@ '{woman,man,non_binary}'),
    constraint known_activity_status check (
      status in ('published', 'cancelled', 'completed', 'hidden'))
  )`,
  `create index activities_by_host on activities (host_id, start_at)`,
  `create unique index one_activity_per_publish on activities (host_id, idempotency_key)
    where idempotency_key is not null`,
  `create index activities_to_complete on activities (end_at) where status = 'published'`,

  `create table participations (
    activity_id uuid not null references activities,
    user_id uuid not null references users,
    role text not null,
    state text not null,
    turn integer not null,
    joined_at timestamptz not null,
    primary key (activity_id, user_id),
    constraint known_role check (role in ('host', 'guest')),
    constraint known_state check (state in ('joined', 'waiting', 'left', 'removed')),
    constraint host_stays_joined check (role = 'guest' or state = 'joined')
  )`,
  `create index participations_by_user on participations (user_id, activity_id) include (state)`,
  `create unique index one_host_per_activity on participations (activity_id) where role = 'host'`,

  `create table reviews (
    id uuid primary key,
    activity_id uuid not null,
    reviewer_id uuid,
    reviewee_id uuid not null,
    stars smallint not null,
    tags text[] not null,
    created_at timestamptz not null,
    constraint reviewer_took_part foreign key (activity_id, reviewer_id) references participations,
    constraint reviewee_took_part foreign key (activity_id, reviewee_id) references participations,
    constraint one_review_per_pair unique (reviewer_id, reviewee_id, activity_id),
    constraint no_self_review check (reviewer_id <> reviewee_id),
    constraint stars_range check (stars between 1 and 5),
    constraint known_tags check (cardinality(tags) <= 4
      and tags <@ '{friendly,punctual,fun,trustworthy,helpful,respectful}')
  )`,

  `create table blocks (
    blocker_id uuid not null references users,
    blocked_id uuid not null references users,
    created_at timestamptz not null,
    primary key (blocker_id, blocked_id),
    constraint no_self_block check (blocker_id <> blocked_id)
  )`,
  `create index blocks_by_blocked on blocks (blocked_id, blocker_id)`,

  `create table reports (
    id uuid primary key,
    reporter_id uuid references users,
    target_type text not null,
    target_id uuid not null,
    reason text not null,
    note text not null,
    state text not null default 'open',
    created_at timestamptz not null,
    constraint known_target_type check (target_type in ('user', 'activity')),
    constraint known_reason check (reason in ('harassment', 'fake', 'unsafe', 'spam', 'other')),
    constraint note_length check (char_length(note) <= 500),
    constraint known_report_state check (state in ('open', 'dismissed', 'actioned'))
  )`,
  `create unique index one_open_report on reports (target_id, reporter_id) where state = 'open'`,

  `create table notifications (
    id uuid primary key,
    sequence bigint not null generated by default as identity,
    user_id uuid not null references users,
    type text not null,
    activity_id uuid not null references activities,
    actor_id uuid references users,
    detail text not null,
    read boolean not null default false,
    created_at timestamptz not null,
    constraint known_notification_type check (type in ('edited', 'cancelled', 'joined', 'removed',
      'promoted', 'restored', 'reminder', 'reviewPrompt'))
  )`,
  `create index inbox on notifications (user_id, sequence desc)`,
  `create index unread_notifications on notifications (user_id) where not read`,
  `create unique index one_review_prompt on notifications (activity_id, user_id)
    where type = 'reviewPrompt'`,

  `create table devices (
    token text primary key,
    user_id uuid not null references users,
    platform text not null,
    registered_at timestamptz not null,
    constraint known_platform check (platform in ('ios', 'android', 'web'))
  )`,
  `create index devices_by_user on devices (user_id)`,
];
