// Devices that end with their session and choose their topics, and pushes that wait for delivery.
export default [
  // A push token can be longer than a B-tree takes. Earlier tokens are not push tokens, so they get
  // no topics.
  `alter table devices drop constraint devices_pkey,
    alter token set not null,
    add session_hash text references sessions on delete cascade,
    add topics text[] not null default '{}'`,
  `update devices set session_hash = (select token_hash from sessions
    where user_id = devices.user_id order by last_used_at desc limit 1)`,
  `create unique index one_owner_of_a_device on devices (md5(token))`,
  `create index devices_by_session on devices (session_hash)`,

  `create table pushes (
    notification_id uuid primary key references notifications on delete cascade,
    attempts integer not null default 0,
    due_at timestamptz not null
  )`,
  `create index pushes_due on pushes (due_at)`,
];
