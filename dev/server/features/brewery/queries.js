export const selectBrewery = (db) =>
  db.one(`SELECT id, name, form_secret AS "formSecret" FROM brewery`);

export const updateBreweryName = (db, name) =>
  db.all("UPDATE brewery SET name = $1", [name]);
