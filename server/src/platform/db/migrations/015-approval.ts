// Activities that repeat, and those whose host approves each guest.
export default [
  `create table series (
    id uuid primary key,
    host_id uuid not null references users,
    schedule jsonb not null,
    template jsonb,
    renew_at timestamptz,
    settled_until timestamptz not null,
    empty_dates smallint not null default 0,
    waits_for_room boolean not null default false,
    constraint running_is_renewed check (template is null or renew_at is not null)
  )`,
  `create index series_by_host on series (host_id)`,
  `create index series_to_renew on series (renew_at) where renew_at is not null`,

  `alter table activities
    add approval boolean not null default false,
    add requests_lapsed boolean not null default false,
    add repeat text,
    add series_id uuid references series,
    add series_week integer,
    add invited_to uuid,
    add constraint known_repeat check (repeat in ('weekly', 'fortnightly')),
    add constraint date_has_a_week check ((series_id is null) = (series_week is null))`,
  `create unique index one_date_a_week on activities (series_id, series_week)
    where series_id is not null`,
  `create index requests_to_lapse on activities (start_at) where approval and not requests_lapsed`,
  `create index lapsed_requests on activities (start_at) where requests_lapsed`,

  `alter table notifications drop constraint known_notification_type,
    add constraint known_notification_type check (type in ('edited', 'cancelled', 'joined',
      'removed', 'promoted', 'restored', 'reminder', 'reviewPrompt', 'blockedJoined', 'match',
      'left', 'requested', 'declined', 'spotOpen', 'invited', 'seriesStopped'))`,
];
