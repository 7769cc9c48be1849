import { setFlagsFromString } from "node:v8";
import { runInNewContext } from "node:vm";
import { REQUEST_TIMEOUT_MS } from "../src/services/aiReport/reportClient.js";
import { MADE_UP_KEY, modelMessage, rewording, startStandIn } from "../test/aiServer.js";
import { simulatePayload } from "../test/simulatedPayload.js";
import { draftsOf } from "./draftsOf.js";
import { MODEL_DEADLINE_MS, createModelWriter } from "./modelWriter.js";

// The SDK reads more than its key and address from the environment.
for (const name of Object.keys(process.env)) if (name.startsWith("ANTHROPIC_")) delete process.env[name];

let model, findings;
beforeAll(async () => {
  model = await startStandIn();
  const drafts = await draftsOf((await simulatePayload({ durationS: 900 })).payload);
  findings = Object.values(drafts)
    .flat()
    .filter(({ draft }) => draft);
});
afterAll(() => model.stop());

const word = (answers, { deadlineMs, signal = new AbortController().signal } = {}) => {
  model.requests = [];
  model.answer = (request) => (answers[model.requests.length - 1] ?? answers.at(-1))(request);
  const writer = createModelWriter({
    apiKey: MADE_UP_KEY,
    baseURL: model.url,
    model: "scripted",
    effort: "low",
    deadlineMs,
  });
  return writer.word(findings, signal);
};
const good = rewording((draft) => `Well: ${draft}`);
const goodTexts = () => findings.map(({ text }) => `Well: ${text}`);

test("the model is asked for structured output, and is given the findings and no series", async () => {
  expect(await word([good])).toEqual(goodTexts());
  const [{ url, headers, body }] = model.requests;
  expect([url, headers.authorization]).toEqual(["/v1/messages", `Bearer ${MADE_UP_KEY}`]);
  expect(JSON.parse(body)).toMatchObject({
    model: "scripted",
    max_tokens: 16_000,
    output_config: { format: { type: "json_schema" }, effort: "low" },
  });
  expect(JSON.parse(body)).not.toHaveProperty("thinking");
  expect(body).not.toMatch(/\d,\d|speedKmh/);
  expect(body.length).toBeLessThan(10_000);
});

test.each([
  ["a number of its own", (draft) => `${draft} Save 15 more.`],
  ["a number in words", (draft) => `${draft} That is Twenty more.`],
  ["a count of one", (draft) => `${draft} You made one stop.`],
  ["a time of its own", (draft) => `${draft} It takes a minute.`],
  ["a unit of time after a figure", (draft) => draft.replace("{fuel}", "{fuel} minutes")],
  ["a ranking", (draft) => `${draft} This was the biggest cost.`],
  ["a fraction", (draft) => `${draft} Nearly ½ of it.`],
  ["a multiple", (draft) => `${draft} That is twice the usual.`],
  ["a unit of its own", (draft) => draft.replace("{fuel}", "{fuel} litres")],
  ["a placeholder of its own", (draft) => `${draft} It cost {money}.`],
  ["a broken placeholder", (draft) => `${draft} {fuel`],
  ["a figure left out", (draft) => draft.replace("{fuel}", "some")],
  ["nothing", () => " "],
  ["an essay", (draft) => draft.repeat(30)],
])("wording with %s is rejected, after one chance to correct it", async (_name, reword) => {
  await expect(word([rewording(reword)])).rejects.toThrow();
  expect(model.requests).toHaveLength(2);
  expect(await word([rewording(reword), good])).toEqual(goodTexts());
  expect(JSON.parse(model.requests[1].body).messages[2].content).toMatch(/^Finding 0: /);
});

test("an amount that is hedged a second time is rejected", async () => {
  await expect(word([rewording((draft) => draft.replace("{amount}", "roughly {amount}"))])).rejects.toThrow();
});

test("ordinary uses of one, second and hour are no figures", async () => {
  const aside = "This one is worth a second look, as rush hour is one of the things that no one controls.";
  expect((await word([rewording((draft) => `${draft} ${aside}`)]))[0]).toContain(aside);
});

const THINKING = { type: "thinking", thinking: "", signature: "made-up" };

test("an answer is found after the model's thinking", async () => {
  const afterThinking = (request) => modelMessage([THINKING, ...good(request).json.content]);
  expect(await word([afterThinking])).toEqual(goodTexts());
});

test.each([
  ["a refusal", [{ type: "text", text: "I cannot help with that." }], "refusal", "refusal"],
  ["an empty refusal", [], "refusal", "refusal"],
  ["a cut-off", [THINKING, { type: "text", text: '{"wordings":[' }], "max_tokens", "max_tokens"],
  ["thinking that uses every token", [THINKING], "max_tokens", "max_tokens"],
  ["thinking and nothing else", [THINKING], "end_turn", "no_text"],
])(
  "%s gives no report, is named as that, and is not paid for twice",
  async (_name, content, stop, reason) => {
    await expect(word([() => modelMessage(content, stop)])).rejects.toMatchObject({ reason });
    expect(model.requests).toHaveLength(1);
  },
);

test.each([
  ["no findings", () => modelMessage([{ type: "text", text: '{"wordings":[]}' }])],
  ["a refused key", () => ({ status: 401 })],
])("%s gives no report", async (_name, answer) => {
  await expect(word([answer])).rejects.toThrow();
});

test("an overloaded model is tried once more", async () => {
  const overloaded = () => ({ status: 529, headers: { "retry-after-ms": "1" } });
  expect(await word([overloaded, good])).toEqual(goodTexts());
  await expect(word([overloaded])).rejects.toMatchObject({ status: 529 });
  expect(model.requests).toHaveLength(2);
});

test.each([
  ["stays silent", () => null],
  ["asks for a long wait", () => ({ status: 429, headers: { "retry-after": "3600" } })],
])("a model that %s is given up at the deadline, which is inside the app's", async (_name, answer) => {
  await expect(word([answer], { deadlineMs: 200 })).rejects.toThrow(/aborted|timed out/);
  expect(MODEL_DEADLINE_MS).toBeLessThan(REQUEST_TIMEOUT_MS);
});

test("the deadline outlives a garbage collection, so a silent model is not asked a second time", async () => {
  setFlagsFromString("--expose-gc");
  const collect = runInNewContext("gc");
  await expect(word([() => collect()], { deadlineMs: 1500 })).rejects.toThrow(/aborted|timed out/);
  expect(model.requests.length).toBeLessThan(2);
});

test("the model is given up when the client goes", async () => {
  const client = new AbortController();
  await expect(word([() => client.abort()], { signal: client.signal })).rejects.toThrow(/aborted/);
  expect(model.requests).toHaveLength(1);
});
