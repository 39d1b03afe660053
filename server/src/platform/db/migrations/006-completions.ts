// Which activities the sweep has counted. The status cannot tell: hiding and restoring rewrite it.
export default [`create table completions (activity_id uuid primary key references activities)`];
