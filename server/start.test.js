import { once } from "node:events";
import http from "node:http";
import { TEMPLATE_MODEL } from "../src/services/aiReport/localServer.js";
import { fetchReport } from "../src/services/aiReport/reportClient.js";
import { MADE_UP_KEY, modelMessage, rewording, startServerProcess, startStandIn } from "../test/aiServer.js";
import { simulatePayload } from "../test/simulatedPayload.js";

const started = [];
const keep = async (starting) => started[started.push(await starting) - 1];
afterEach(() => Promise.all(started.splice(0).map(({ stop }) => stop())));

const ask = async ({ url }, signal) => {
  const { payload } = await simulatePayload({ durationS: 300 });
  return fetchReport({ server: { url, acceptsTemplates: true }, body: JSON.stringify(payload), signal });
};

test.each([
  ["without a key", {}, /AI_API_KEY: set it/],
  ["with a blank key", { AI_API_KEY: " " }, /AI_API_KEY: set it/],
  ["with a wrong port", { AI_API_KEY: MADE_UP_KEY, PORT: "eighty" }, /PORT: /],
  ["with a wrong base URL", { AI_API_KEY: MADE_UP_KEY, AI_BASE_URL: "localhost:1" }, /AI_BASE_URL: /],
])("the server refuses to start %s", async (_name, env, cause) => {
  await expect(keep(startServerProcess("start.js", env))).rejects.toThrow(
    new RegExp(`Exit 1[^]*${cause.source}`),
  );
});

test("the local server needs no key, listens on loopback and says that templates wrote the report", async () => {
  const server = await keep(startServerProcess("startLocal.js"));
  expect(new URL(server.url).hostname).toBe("127.0.0.1");
  expect((await ask(server)).model).toBe(TEMPLATE_MODEL);
});

test("the server prints nothing of a request, and never falls back to templates when the model fails", async () => {
  const model = await keep(startStandIn(rewording((draft) => draft)));
  const env = {
    AI_API_KEY: MADE_UP_KEY,
    AI_BASE_URL: model.url,
    AI_MODEL: "scripted",
    ANTHROPIC_LOG: "debug",
  };
  const server = await keep(startServerProcess("start.js", env));
  expect((await ask(server)).model).toBe("scripted");
  model.answer = ({ body }) => ({ status: 400, json: { error: { message: body } } });
  await expect(ask(server)).rejects.toThrow("could not write the report");
  model.answer = () => modelMessage([], "refusal");
  await expect(ask(server)).rejects.toThrow("could not write the report");
  await server.stop();
  expect(server.getOutput().split("\n").slice(1)).toEqual([
    "A report failed: BadRequestError 400",
    "A report failed: NoAnswerError refusal",
    "",
  ]);
});

/** A server whose model answers only on `release()`. `asked` resolves once it has the question. */
const startWithSlowModel = async (env) => {
  const model = await keep(startStandIn());
  const asked = new Promise((resolve) => {
    model.answer = (request) =>
      new Promise((answer) => resolve({ release: () => answer(rewording((draft) => draft)(request)) }));
  });
  const settings = { AI_API_KEY: MADE_UP_KEY, AI_BASE_URL: model.url, AI_MODEL: "scripted", ...env };
  return { server: await keep(startServerProcess("start.js", settings)), asked };
};

/** Sends the headers of `body`, and resolves once the server has read them. */
const beginUpload = async ({ url }, body) => {
  const headers = {
    "content-type": "application/json",
    "content-length": body.length,
    expect: "100-continue",
  };
  const upload = http.request(`${url}/ai-report`, { method: "POST", headers }).on("error", () => {});
  await once(upload, "continue");
  return upload;
};

const isListening = ({ url }) =>
  new Promise((resolve) =>
    http.get(url, { agent: false }, () => resolve(true)).on("error", () => resolve(false)),
  );

test("on SIGTERM it finishes the report under way, starts no other, and exits behind a stalled upload", async () => {
  const { server, asked } = await startWithSlowModel();
  const body = JSON.stringify((await simulatePayload({ durationS: 300 })).payload);
  const [stalled, late] = [await beginUpload(server, body), await beginUpload(server, body)];
  stalled.write("{");
  const report = ask(server);
  const { release } = await asked;

  const exited = server.signal("SIGTERM");
  while (await isListening(server));
  const [refused] = await once(late.end(body), "response");
  release();
  expect([refused.statusCode, (await report).model, await exited]).toEqual([503, "scripted", 0]);
}, 30_000);

test("hanging up on the model uses the client's share", async () => {
  const { server, asked } = await startWithSlowModel({ REPORTS_PER_CLIENT_DAY: "1" });
  const client = new AbortController();
  asked.then(() => client.abort());
  await expect(ask(server, client.signal)).rejects.toThrow("was stopped");
  while (!server.getOutput().includes("A report failed")) await new Promise(setImmediate);
  await expect(ask(server)).rejects.toThrow(/too many requests from your network\. Try again in/);
});
