import { z } from "zod";
import { LOCAL_SERVER_PORT } from "../src/services/aiReport/localServer.js";

const count = (least) => z.coerce.number().int().min(least);

const LISTENING = z.object({
  HOST: z.string().default("127.0.0.1"),
  PORT: count(0).max(65535).default(LOCAL_SERVER_PORT),
  REPORTS_PER_MINUTE: count(1).default(10),
  REPORTS_PER_DAY: count(0).default(1000),
  REPORTS_PER_CLIENT_DAY: count(1).default(20),
  PROXY_HOPS: count(0).default(0),
});

const MODEL = z.object({
  AI_API_KEY: z.string("set it to the model vendor's key, or try `npm run server:local`, which needs none"),
  AI_MODEL: z.string().default("claude-sonnet-5-5"),
  AI_EFFORT: z.enum(["low", "medium", "high", "unset"]).default("low"),
  AI_BASE_URL: z.url({ protocol: /^https?$/ }).default("https://api.anthropic.com"),
});

/** An empty variable counts as unset. */
const read = (schema, env) => {
  const given = Object.keys(schema.shape).map((name) => [name, env[name]?.trim() || undefined]);
  const { data, error } = schema.safeParse(Object.fromEntries(given));
  if (error) throw new Error(error.issues.map(({ path, message }) => `${path}: ${message}`).join("\n"));
  return data;
};

export const readListening = (env) => {
  const settings = read(LISTENING, env);
  return {
    host: settings.HOST,
    port: settings.PORT,
    reportsPerMinute: settings.REPORTS_PER_MINUTE,
    reportsPerDay: settings.REPORTS_PER_DAY,
    reportsPerClientDay: settings.REPORTS_PER_CLIENT_DAY,
    proxyHops: settings.PROXY_HOPS,
  };
};

export const readModel = (env) => {
  const settings = read(MODEL, env);
  return {
    apiKey: settings.AI_API_KEY,
    model: settings.AI_MODEL,
    baseURL: settings.AI_BASE_URL,
    effort: settings.AI_EFFORT === "unset" ? undefined : settings.AI_EFFORT,
  };
};
