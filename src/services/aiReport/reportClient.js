import axios from "axios";
import { FORMATS } from "../../utils/format.js";
import { TEMPLATE_MODEL } from "./localServer.js";
import { replySchema } from "./reply.js";

export const REQUEST_TIMEOUT_MS = 90_000;

const STATUS_MESSAGES = {
  400: "The AI Report server did not accept this trip. Check for an update to the app.",
  413: "This trip is too long for the AI Report server.",
  429: "The AI Report server has had too many requests from your network.",
  503: "The AI Report server is not taking requests just now.",
};
const WORTH_WAITING = [429, 503];

const explainRefusal = ({ status, headers }) => {
  const message = STATUS_MESSAGES[status] ?? "The AI Report server could not write the report.";
  if (!WORTH_WAITING.includes(status)) return message;
  const waitS = Number(headers["retry-after"]);
  return `${message} Try again ${waitS > 0 ? `in ${FORMATS.metric.duration(waitS)}` : "later"}.`;
};

const explainFailure = ({ code, response }) => {
  if (response) return explainRefusal(response);
  if (code === "ETIMEDOUT") return "The AI Report took too long.";
  return code === "ERR_CANCELED"
    ? "The AI Report was stopped."
    : "The AI Report server could not be reached.";
};

/**
 * The app's only use of the network. `body` is the payload's JSON, and the answer is a valid reply.
 * A failure is `unsent` when no connection took any of the body.
 */
export const fetchReport = async ({ server, body, signal, timeoutMs = REQUEST_TIMEOUT_MS }) => {
  // A phone reports a refused connection and a dropped one alike. Only the upload's progress tells them apart.
  let uploading = false;
  const { data } = await axios
    .post("/ai-report", body, {
      baseURL: server.url,
      headers: { "Content-Type": "application/json" },
      // The body goes as it is. Axios would parse all of it again to see whether it is JSON.
      transformRequest: [],
      timeout: timeoutMs,
      transitional: { clarifyTimeoutError: true },
      signal,
      onUploadProgress: ({ loaded }) => (uploading ||= loaded > 0),
      // React Native sends stored cookies unless told not to.
      withCredentials: false,
      proxy: false,
    })
    .catch((error) => {
      throw Object.assign(new Error(explainFailure(error)), { unsent: !uploading && !error.response });
    });
  const reply = replySchema.safeParse(data);
  if (!reply.success || (reply.data.model === TEMPLATE_MODEL && !server.acceptsTemplates)) {
    throw new Error("The server's answer was not a valid AI Report.");
  }
  return reply.data;
};
