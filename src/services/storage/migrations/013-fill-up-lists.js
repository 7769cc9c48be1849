export const FILL_UP_LISTS = `
  ALTER TABLE fillUps ADD COLUMN sinceKm REAL;
  ALTER TABLE fillUps ADD COLUMN importedAtMs INTEGER`;
