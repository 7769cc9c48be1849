export const LOCAL_SERVER_PORT = 8787;

/** The `model` of a report that `npm run server:local` worded. */
export const TEMPLATE_MODEL = "local-templates";
