// Activities whose host approves each guest.
export default [
  `alter table activities
    add approval boolean not null default false,
    add requests_lapsed boolean not null default false`,
  `create index requests_to_lapse on activities (start_at) where approval and not requests_lapsed`,

  `alter table notifications drop constraint known_notification_type,
    add constraint known_notification_type check (type in ('edited', 'cancelled', 'joined',
      'removed', 'promoted', 'restored', 'reminder', 'reviewPrompt', 'blockedJoined', 'match',
      'left', 'requested', 'declined', 'spotOpen'))`,
];
