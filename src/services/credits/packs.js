export const FREE_CREDITS = 5;

/** `id` is the consumable product's id in both stores. */
export const PACKS = [
  { id: "ai_reports_5", credits: 5 },
  { id: "ai_reports_10", credits: 10 },
];
