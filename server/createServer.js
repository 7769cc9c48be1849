import { createHmac, randomBytes } from "node:crypto";
import cors from "@fastify/cors";
import rateLimit from "@fastify/rate-limit";
import Fastify from "fastify";
import { payloadSchema } from "../src/services/aiReport/payloadSchema.js";
import { SECTION_TITLES, replySchema } from "../src/services/aiReport/reply.js";
import { findingsOf } from "./findings/findingsOf.js";

/** The longest payload that the schema allows is 1.7 MB. */
export const MAX_BODY_BYTES = 2_000_000;
const UPLOAD_TIMEOUT_MS = 60_000;
const DAY_MS = 86_400_000;
/** Phones send no origin. The browser build is for trying the app on one's own machine. */
const LOCAL_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

const refusal = (statusCode, message) => Object.assign(new Error(message), { statusCode, isRefusal: true });

/** The function that it returns counts one report, or throws once the UTC day's share is spent. */
const createDailyCap = (reportsPerDay, now) => {
  let day;
  let used;
  return () => {
    const today = Math.floor(now() / DAY_MS);
    if (today !== day) [day, used] = [today, 0];
    if (++used > reportsPerDay) throw refusal(503, "The daily limit of reports has been reached.");
  };
};

const toSections = (findings) =>
  Object.fromEntries(
    Object.keys(SECTION_TITLES).map((name) => [
      name,
      findings.filter(({ section }) => section === name).map(({ section, ...item }) => item),
    ]),
  );

/**
 * `writer` is `{ model, word(findings, signal) }`, and `word` gives one text a finding.
 * `onFailure` hears only the kind of a failure, never anything of the request.
 */
export const createServer = async ({
  writer,
  reportsPerMinute,
  reportsPerDay,
  proxyHops,
  onFailure,
  now = Date.now,
}) => {
  const server = Fastify({
    logger: false,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: UPLOAD_TIMEOUT_MS,
    trustProxy: (_address, hop) => hop < proxyHops,
  });
  const countReport = createDailyCap(reportsPerDay, now);
  const secret = randomBytes(32);

  await server.register(cors, { origin: LOCAL_ORIGIN, methods: ["POST"] });
  await server.register(rateLimit, {
    max: reportsPerMinute,
    timeWindow: "1 minute",
    // Clients are told apart by a keyed hash, so that not even memory keeps an address.
    keyGenerator: ({ ip }) => createHmac("sha256", secret).update(rateLimit.normalizeIP(ip)).digest("base64"),
  });

  server.setErrorHandler((error, _request, reply) => {
    if (error.isRefusal || error.statusCode < 500)
      return reply.code(error.statusCode).send({ error: error.message });
    onFailure([error.constructor.name, error.status].filter(Boolean).join(" "));
    return reply.code(500).send({ error: "The report could not be written." });
  });

  server.post("/ai-report", async (request, reply) => {
    const payload = payloadSchema.safeParse(request.body);
    if (!payload.success) {
      const [{ path, message }] = payload.error.issues;
      throw refusal(400, `${path.join(".") || "body"}: ${message.slice(0, 200)}`);
    }
    const findings = findingsOf(payload.data);
    countReport();

    // A client that has gone has had its credit back, so the model need not go on.
    const clientGone = new AbortController();
    reply.raw.on("close", () => clientGone.abort());
    const texts = await writer.word(findings, clientGone.signal);
    const sections = toSections(findings.map((finding, index) => ({ ...finding, text: texts[index] })));
    return replySchema.parse({ sections, model: writer.model });
  });

  return server;
};
