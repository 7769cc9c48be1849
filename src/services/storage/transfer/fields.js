import { z } from "zod";

// The kinds of field that an export's lines are made of.

const LAST_DATE_MS = Date.UTC(9999, 0);

export const id = z.string().min(1).max(100);
export const text = z.string().max(1000);
export const flag = z.literal([false, true, 0, 1]).transform(Boolean);
export const time = z.number().min(-LAST_DATE_MS).max(LAST_DATE_MS);
export const amount = z.number().min(-1e9).max(1e9);
export const figure = amount.nullable();
/** For a field that an earlier version lacks. */
export const orNull = (schema) => schema.nullable().default(null);
