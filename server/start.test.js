import { TEMPLATE_MODEL } from "../src/services/aiReport/localServer.js";
import { fetchReport } from "../src/services/aiReport/reportClient.js";
import { MADE_UP_KEY, rewording, startServerProcess, startStandIn } from "../test/aiServer.js";
import { simulatePayload } from "../test/simulatedPayload.js";

const started = [];
const keep = async (starting) => started[started.push(await starting) - 1];
afterEach(() => Promise.all(started.splice(0).map(({ stop }) => stop())));

const ask = async ({ url }) => {
  const { payload } = await simulatePayload({ durationS: 300 });
  return fetchReport({ server: { url, acceptsTemplates: true }, body: JSON.stringify(payload) });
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
  await server.stop();
  expect(server.getOutput().split("\n").slice(1)).toEqual(["A report failed: BadRequestError 400", ""]);
});
