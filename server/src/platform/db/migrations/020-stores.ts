// Fixed codes for the app stores' reviewers, and reports that the word filter files.
export default [
  `create table store_reviewers (
    phone text primary key,
    code_hash text not null,
    expires_at timestamptz not null
  )`,

  `alter table reports add is_automatic boolean not null default false,
    add constraint automatic_has_no_reporter check (not is_automatic or reporter_id is null)`,
];
