// Venues get their kind at the next import. Until then, the terms that they have are recombined:
// each start of a word is joined to the house number, and to each area.
export default [
  `alter table places add column kind_words text not null default ''`,
  `drop index places_by_term`,
  `update places set terms = array_to_tsvector(array(
    with old as (select unnest(tsvector_to_array(terms)) as term)
    select start.term || replace(house.term, '+', '') || area.term
    from old as start, old as house, (select term from old union select '') as area
    where start.term !~ '^[~@#+*]' and house.term ~ '^[#+]'
      and area.term ~ case kind when 'address' then '^(@.{4})?$' else '^(@.{4,5}|[*])?$' end
      and (octet_length(start.term) > 2 or (kind <> 'address' and area.term <> ''))
    union select term from old where term like '~%' and kind <> 'address'
  ))`,
  `create index places_by_term on places using gin (terms) with (fastupdate = off)`,
];
