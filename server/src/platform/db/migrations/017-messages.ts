// Each activity's messages, a report's copy of them, and why and when an activity was cancelled.
export default [
  `create table messages (
    id uuid primary key,
    activity_id uuid not null references activities,
    author_id uuid not null references users,
    is_by_host boolean not null,
    text text,
    idempotency_key text,
    created_at timestamptz not null,
    deleted_at timestamptz,
    constraint erased_once_deleted check (text is not null or deleted_at is not null),
    constraint message_length check (char_length(text) between 1 and 500),
    constraint thread_order unique (activity_id, created_at) deferrable
  )`,
  `create unique index one_message_per_send on messages (author_id, activity_id, idempotency_key)
    where idempotency_key is not null`,
  `create index messages_by_author on messages (author_id, created_at)`,
  `create index host_messages on messages (activity_id, created_at)
    where is_by_host and deleted_at is null`,
  `create index texts_to_erase on messages (deleted_at)
    where deleted_at is not null and text is not null`,

  `alter table activities
    add cancelled_at timestamptz,
    add cancel_reason text not null default '',
    add constraint cancel_reason_length check (char_length(cancel_reason) <= 500)`,
  `update activities set cancelled_at = updated_at where status = 'cancelled'`,

  `alter table reports add message_id uuid, add seen_thread jsonb`,
  `drop index report_copies`,
  `create index report_copies on reports (decided_at)
    where seen_name is not null or seen_thread is not null`,

  `alter table notifications drop constraint known_notification_type,
    add constraint known_notification_type check (type in ('edited', 'cancelled', 'joined',
      'removed', 'promoted', 'restored', 'reminder', 'reviewPrompt', 'blockedJoined', 'match',
      'left', 'requested', 'declined', 'spotOpen', 'invited', 'seriesStopped', 'reviewSummary',
      'message'))`,
  `create unique index one_message_entry on notifications (activity_id, user_id)
    where type = 'message'`,
];
