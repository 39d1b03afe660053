// Reports that can be added to, blocks that keep a new id to themselves, and private guests.
export default [
  `alter table former_numbers
    drop constraint former_numbers_pkey,
    drop constraint former_numbers_user_id_key,
    add primary key (user_id),
    add deleted_at timestamptz,
    add successor_id uuid references users`,
  // The time of earlier deletions is unknown. Their hashes stay for what stands against them.
  `update former_numbers set deleted_at = u.created_at from users u where u.id = user_id`,
  `alter table former_numbers alter deleted_at set not null`,
  `create unique index last_account_of_number on former_numbers (phone_hash)
    where successor_id is null`,
  `create index former_numbers_by_successor on former_numbers (successor_id)`,

  `alter table blocks
    drop constraint blocks_pkey,
    add former_id uuid references users,
    add listed_id uuid not null generated always as (coalesce(former_id, blocked_id)) stored,
    add primary key (blocker_id, listed_id) include (blocked_id)`,

  `alter table users add private_guest boolean not null default false`,
  `update users set private_guest = true where id in (select blocker_id from blocks)`,
  `create index joins_by_guest on participations (user_id, joined_at) where role = 'guest'`,

  `alter table reports add adds_to uuid references reports, add decided_at timestamptz`,
  `update reports r set decided_at = coalesce((select max(created_at) from moderation_actions
      where subject_id = r.subject_id), r.created_at)
    where state <> 'open'`,
  `alter table reports add constraint decision_is_dated check ((state = 'open') = (decided_at is null))`,
  `drop index one_open_report`,
  `create unique index one_open_report on reports (target_id, reporter_id)
    where state = 'open' and adds_to is null`,
  `drop index report_queue`,
  `create index report_queue on reports (sequence) where state = 'open' and adds_to is null`,
  `create index report_additions on reports (adds_to) where adds_to is not null`,
  `create index report_copies on reports (decided_at) where seen_name is not null`,
  `create index reported_photos on reports (seen_photo_url) where seen_photo_url is not null`,

  `alter table moderation_actions
    drop constraint known_action,
    drop constraint only_sanctions_in_force,
    add constraint known_action check (
      action in ('dismiss', 'hide', 'suspend', 'reopen', 'restore', 'reinstate')),
    add constraint only_decisions_in_force check (
      not in_force or action in ('dismiss', 'hide', 'suspend'))`,
  `update moderation_actions set in_force = true where action = 'dismiss'`,

  `alter table media add was_used boolean not null default false`,
  `update media set was_used = true where url in (
    select photo_url from users union all select photo_url from activities
    union all select seen_photo_url from reports union all select seen_photo_url from blocks)`,

  `alter table notifications
    drop constraint known_notification_type,
    add constraint known_notification_type check (type in ('edited', 'cancelled', 'joined',
      'removed', 'promoted', 'restored', 'reminder', 'reviewPrompt', 'blockedJoined'))`,
];
