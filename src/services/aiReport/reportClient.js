import axios from "axios";
import { TEMPLATE_MODEL } from "./localServer.js";
import { replySchema } from "./reply.js";

export const REQUEST_TIMEOUT_MS = 90_000;

const STATUS_MESSAGES = {
  400: "The AI Report server did not accept this trip. Check for an update to the app.",
  413: "This trip is too long for the AI Report server.",
  429: "The AI Report server has had too many requests. Try again in a minute.",
  503: "The AI Report server is not taking requests just now. Try again later.",
};

const explainFailure = ({ code, response }) => {
  if (response) return STATUS_MESSAGES[response.status] ?? "The AI Report server could not write the report.";
  if (code === "ETIMEDOUT") return "The AI Report took too long.";
  return code === "ERR_CANCELED"
    ? "The AI Report was stopped."
    : "The AI Report server could not be reached.";
};

/** The app's only use of the network. `body` is the payload's JSON, and the answer is a valid reply. */
export const fetchReport = async ({ server, body, signal, timeoutMs = REQUEST_TIMEOUT_MS }) => {
  const { data } = await axios
    .post("/ai-report", body, {
      baseURL: server.url,
      headers: { "Content-Type": "application/json" },
      // The body goes as it is. Axios would parse all of it again to see whether it is JSON.
      transformRequest: [],
      timeout: timeoutMs,
      transitional: { clarifyTimeoutError: true },
      signal,
      // React Native sends stored cookies unless told not to.
      withCredentials: false,
      proxy: false,
    })
    .catch((error) => {
      throw new Error(explainFailure(error));
    });
  const reply = replySchema.safeParse(data);
  if (!reply.success || (reply.data.model === TEMPLATE_MODEL && !server.acceptsTemplates)) {
    throw new Error("The server's answer was not a valid AI Report.");
  }
  return reply.data;
};
