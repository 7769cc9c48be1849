import cors from "@fastify/cors";
import rateLimit from "@fastify/rate-limit";
import Fastify from "fastify";
import { holdsTrip, payloadSchema } from "../src/services/aiReport/payloadSchema.js";
import { mapSections, replySchema } from "../src/services/aiReport/reply.js";
import { createDailyShares } from "./dailyShares.js";
import { draftsOf } from "./draftsOf.js";
import { refusal } from "./refusal.js";

/** The longest payload that the schema allows is 1.7 MB. */
export const MAX_BODY_BYTES = 2_000_000;
const UPLOAD_TIMEOUT_MS = 60_000;
/** Phones send no origin. The browser build is for trying the app on one's own machine. */
const LOCAL_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

/** Only the items with a draft go to the writer. */
const wordSections = async (drafts, writer, signal) => {
  const items = Object.values(drafts)
    .flat()
    .filter(({ draft }) => draft);
  const texts = await writer.word(items, signal);
  return mapSections(drafts, (item) => ({ ...item, text: texts[items.indexOf(item)] ?? item.text }));
};

const readPayload = (body) => {
  const { data, error } = payloadSchema.safeParse(body);
  if (error) {
    const [{ path, message }] = error.issues;
    throw refusal(400, `${path.join(".") || "body"}: ${message.slice(0, 200)}`);
  }
  if (!holdsTrip(data.perSecond)) throw refusal(400, "perSecond.speedKmh: too little driving to be a trip");
  return data;
};

/**
 * `writer` is `{ model, word(items, signal) }`, and `word` gives one text an item.
 * `onFailure` hears only the kind of a failure, never anything of the request.
 * The result is a Fastify server with a `stop()`, which finishes the reports under way and waits for nothing else.
 */
export const createServer = async ({
  writer,
  reportsPerMinute,
  proxyHops,
  onFailure,
  now = Date.now,
  ...dailyLimits
}) => {
  const server = Fastify({
    logger: false,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: UPLOAD_TIMEOUT_MS,
    trustProxy: (_address, hop) => hop < proxyHops,
  });
  const shares = createDailyShares({ ...dailyLimits, now });
  const underWay = new Set();
  let stopping = false;

  await server.register(cors, { origin: LOCAL_ORIGIN, methods: ["POST"], exposedHeaders: ["retry-after"] });
  await server.register(rateLimit, {
    max: reportsPerMinute,
    timeWindow: "1 minute",
    keyGenerator: ({ ip }) => shares.slotOf(ip),
  });

  server.setErrorHandler((error, _request, reply) => {
    if (error.retryAfterS) reply.header("retry-after", error.retryAfterS);
    if (error.isRefusal || error.statusCode < 500)
      return reply.code(error.statusCode).send({ error: error.message });
    onFailure([error.constructor.name, error.status ?? error.reason].filter(Boolean).join(" "));
    return reply.code(500).send({ error: "The report could not be written." });
  });

  server.post("/ai-report", async (request, reply) => {
    if (stopping) throw refusal(503, "The server is stopping.");
    const drafts = await draftsOf(readPayload(request.body));
    const giveBack = shares.take(request.ip);

    // A client that has gone has had its credit back, so the model need not go on.
    const clientGone = new AbortController();
    const closed = new Promise((resolve) => reply.raw.once("close", resolve));
    underWay.add(closed);
    closed.then(() => {
      underWay.delete(closed);
      clientGone.abort();
    });

    try {
      const sections = await wordSections(drafts, writer, clientGone.signal);
      return replySchema.parse({ sections, model: writer.model });
    } catch (error) {
      // Hanging up stays counted, or it would buy calls to the model without end.
      if (!clientGone.signal.aborted) giveBack();
      throw error;
    }
  });

  // Fastify's own close() waits for every upload, and Node stops timing those out once it is closing.
  return server.decorate("stop", async () => {
    stopping = true;
    server.server.close();
    await Promise.all(underWay);
    server.server.closeAllConnections();
  });
};
