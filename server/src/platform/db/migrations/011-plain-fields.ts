// Answers are made from the columns themselves, so a new field needs no trigger and no rewrite.
export default ['activities', 'users'].flatMap((table) => [
  `drop trigger keep_as_json on ${table}`,
  `drop function ${table}_as_json`,
  `alter table ${table} drop as_json`,
]);
