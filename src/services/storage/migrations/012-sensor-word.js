export const SENSOR_WORD = "ALTER TABLE vehicles ADD COLUMN agreedFactor REAL";
