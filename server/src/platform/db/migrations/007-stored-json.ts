// Each activity and person keeps its readable fields as JSON, written whenever the row is.
// Formatting and parsing 36 columns a card took as long as the rest of a search together.

function storedJson(table: string, fields: Record<string, string>) {
  const pairs = Object.entries(fields).map(([key, value]) => `'${key}', ${value}`);
  return [
    `alter table ${table} add as_json json`,
    `create function ${table}_as_json() returns trigger language plpgsql as $$ begin
      new.as_json := json_build_object(${pairs.join(', ')});
      return new;
    end $$`,
    `create trigger keep_as_json before insert or update on ${table}
      for each row execute function ${table}_as_json()`,
    `update ${table} set as_json = null`,
    `alter table ${table} alter as_json set not null`,
  ];
}

const isoInstant = (value: string) =>
  `to_char(${value} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

export default [
  ...storedJson('activities', {
    id: 'new.id',
    hostId: 'new.host_id',
    category: 'new.category',
    title: 'new.title',
    description: 'new.description',
    photoUrl: 'new.photo_url',
    startAt: isoInstant('new.start_at'),
    durationMin: 'new.duration_min',
    timezone: 'new.timezone',
    placeName: 'new.place_name',
    address: 'new.address',
    lat: 'new.lat',
    lon: 'new.lon',
    geohash5: 'new.geohash5',
    spots: 'new.spots',
    joinedCount: 'new.joined_count',
    ageGroups: 'new.age_groups',
    genders: 'new.genders',
    languages: 'new.languages',
    status: 'new.status',
    updatedAt: isoInstant('new.updated_at'),
  }),
  ...storedJson('users', {
    id: 'new.id',
    displayName: 'new.display_name',
    photoUrl: 'new.photo_url',
    birthDate: 'new.birth_date',
    languages: 'new.languages',
    phoneVerified: 'new.phone_verified',
    trustScore: 'new.trust_score',
    ratingAvg: 'new.rating_avg',
    ratingCount: 'new.rating_count',
    reviewerCount: 'new.reviewer_count',
    positiveCount: 'new.positive_count',
    negativeCount: 'new.negative_count',
    tagCounts: 'new.tag_counts',
    activitiesAttended: 'new.activities_attended',
    activitiesHosted: 'new.activities_hosted',
  }),
];
