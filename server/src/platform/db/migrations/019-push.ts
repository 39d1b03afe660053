// Devices that end with their session and choose their topics, and pushes that wait for delivery.
export default [
  // Earlier rows hold no push token and have no session to end with. An app registers as it starts.
  `delete from devices`,
  // A push token can be longer than a B-tree takes.
  `alter table devices drop constraint devices_pkey,
    alter token set not null,
    add session_hash text references sessions on delete cascade,
    add topics text[] not null default '{}'`,
  `create unique index one_owner_of_a_device on devices (md5(token))`,
  `create index devices_by_session on devices (session_hash)`,

  `create table pushes (
    notification_id uuid primary key references notifications on delete cascade,
    attempts integer not null default 0,
    due_at timestamptz not null
  )`,
  `create index pushes_due on pushes (due_at)`,
];
