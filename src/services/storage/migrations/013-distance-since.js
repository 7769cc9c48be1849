export const DISTANCE_SINCE = "ALTER TABLE fillUps ADD COLUMN sinceKm REAL";
