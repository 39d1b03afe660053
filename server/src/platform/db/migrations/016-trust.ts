// One standing review for each pair, the evidence that profiles show, and attendance.

const stars = (count: number) => `coalesce((star_counts->>'${count}')::int, 0)`;

const standingReviews = [
  `alter table reviews add counts_for uuid references users`,
  // Nobody can tell which of the reviews without an author came from one person, so all stand.
  `update reviews set counts_for = reviewee_id where reviewer_id is null`,
  `update reviews set counts_for = reviewee_id where id in (
    select distinct on (reviewer_id, reviewee_id) r.id
    from reviews r join activities a on a.id = r.activity_id where reviewer_id is not null
    order by reviewer_id, reviewee_id, r.created_at desc, a.end_at desc, r.id)`,
  `create unique index one_standing_review on reviews (reviewer_id, counts_for)
    where counts_for is not null`,
  `create index standing_reviews on reviews (counts_for, activity_id) where counts_for is not null`,

  `alter table users
    add star_counts jsonb not null default '{}',
    add reviewed_activity_count integer not null default 0`,
  // `reviewer_count` stays: it counted each author once, and before any of them was deleted.
  `update users set rating_count = t.count, rating_avg = t.average, positive_count = t.positive,
      negative_count = t.negative, reviewed_activity_count = t.activities,
      trust_score = greatest(0, least(100, 50 + 3 * t.positive - 5 * t.negative)),
      star_counts = (select jsonb_object_agg(stars, count) from (
        select stars, count(*) from reviews where counts_for = users.id group by stars) given),
      tag_counts = (select coalesce(jsonb_object_agg(tag, count), '{}') from (
        select tag, count(*) from reviews, unnest(tags) tag
        where counts_for = users.id group by tag) given)
    from (select counts_for, count(*), sum(stars)::float8 / count(*) as average,
        count(*) filter (where stars >= 4) as positive,
        count(*) filter (where stars <= 2) as negative, count(distinct activity_id) as activities
      from reviews group by counts_for) t
    where users.id = t.counts_for`,
  `alter table users add constraint star_counts_agree check (
    negative_count = ${stars(1)} + ${stars(2)} and positive_count = ${stars(4)} + ${stars(5)}
    and rating_count = negative_count + ${stars(3)} + positive_count)`,
];

const attendance = [
  `alter table participations
    add went boolean,
    add reviews_done boolean not null default false,
    add missed boolean not null default false`,
  `update participations set went = true
    where (activity_id, user_id) in (select activity_id, reviewer_id from reviews)`,

  `create table marks (
    activity_id uuid not null,
    marker_id uuid,
    marked_id uuid not null,
    mark text not null,
    constraint marker_took_part foreign key (activity_id, marker_id) references participations,
    constraint marked_took_part foreign key (activity_id, marked_id) references participations,
    constraint one_mark_per_pair unique (marker_id, marked_id, activity_id),
    constraint no_self_mark check (marker_id <> marked_id),
    constraint known_mark check (mark in ('notMet', 'absent'))
  )`,
  `create index marks_by_activity on marks (activity_id, marked_id)`,

  // Only the inboxes recorded earlier moves.
  `alter table activities add moved_at timestamptz`,
  `update activities set moved_at = told.at
    from (select activity_id, max(created_at) as at from notifications
      where type = 'edited' and detail ~ '^(The time changed|It now lasts|The place changed)'
      group by activity_id) told
    where id = told.activity_id`,

  // A window that had closed before the latest completion is not settled afresh.
  `alter table completions add settle_at timestamptz`,
  `update completions set settle_at = a.end_at + interval '168 hours' from activities a
    where a.id = activity_id and a.end_at + interval '168 hours' > (
      select max(end_at) from activities join completions on activity_id = id)`,
  `create index completions_to_settle on completions (settle_at) where settle_at is not null`,

  `update users set activities_attended = greatest(0, activities_attended - alone.count),
      activities_hosted = greatest(0, activities_hosted - alone.count)
    from (select host_id, count(*) from activities join completions on activity_id = id
      where joined_count < 2 group by host_id) alone
    where id = alone.host_id`,
  `alter table users add activities_missed integer not null default 0,
    add constraint hosted_were_attended check (activities_hosted between 0 and activities_attended)`,

  `alter table notifications drop constraint known_notification_type,
    add constraint known_notification_type check (type in ('edited', 'cancelled', 'joined',
      'removed', 'promoted', 'restored', 'reminder', 'reviewPrompt', 'blockedJoined', 'match',
      'left', 'requested', 'declined', 'spotOpen', 'invited', 'seriesStopped', 'reviewSummary'))`,
  `create unique index one_review_summary on notifications (activity_id, user_id)
    where type = 'reviewSummary'`,
];

export default [...standingReviews, ...attendance];
