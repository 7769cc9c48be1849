import { startStandIn } from "../../../test/aiServer.js";
import { TEMPLATE_MODEL } from "./localServer.js";
import { SECTION_TITLES } from "./reply.js";
import { fetchReport } from "./reportClient.js";

const ITEM = {
  title: "Hills",
  text: "It added {fuel}.",
  amounts: { fuel: { kind: "fuel", value: 1 } },
  caveat: "Maybe.",
};
const replyWith = (change, model = "a-model") => ({
  sections: Object.fromEntries(Object.keys(SECTION_TITLES).map((name) => [name, [{ ...ITEM, ...change }]])),
  model,
});

let standIn;
beforeAll(async () => (standIn = await startStandIn()));
afterAll(() => standIn.stop());

const ask = (answer, { acceptsTemplates = false, ...options } = {}) => {
  standIn.answer = () => answer;
  return fetchReport({ server: { url: `${standIn.url}/`, acceptsTemplates }, body: '{"a":1}', ...options });
};

test("the body is posted as it is, and a valid reply comes back", async () => {
  expect(await ask({ json: replyWith() })).toEqual(replyWith());
  const headers = { "content-type": "application/json" };
  expect(standIn.requests.at(-1)).toMatchObject({ url: "/ai-report", body: '{"a":1}', headers });
});

test.each([
  ["a sign-in page", "<html>"],
  ["no sections", { sections: {}, model: "a-model" }],
  ["no model", replyWith({}, "")],
  ["a placeholder with no amount", replyWith({ text: "It added {constructor}." })],
  ["a number in its words", replyWith({ text: "It added 2 L." })],
  ["an unknown kind of amount", replyWith({ amounts: { fuel: { kind: "weight", value: 1 } } })],
  ["a health hint with no caveat", replyWith({ caveat: undefined })],
  ["the templates' wording", replyWith({}, TEMPLATE_MODEL)],
])("a reply with %s is refused", async (_name, json) => {
  await expect(ask({ json })).rejects.toThrow("not a valid AI Report");
});

test("the templates' wording is taken where the build allows it", async () => {
  const json = replyWith({}, TEMPLATE_MODEL);
  expect(await ask({ json }, { acceptsTemplates: true })).toEqual(json);
});

test.each([
  [400, /did not accept/],
  [413, /too long/],
  [429, /too many/],
  [500, /could not write/],
  [503, /Try again later/],
])("status %d is explained", (status, words) => expect(ask({ status })).rejects.toThrow(words));

test("a limit says when to come back", async () => {
  const answer = { status: 429, headers: { "retry-after": "7500" } };
  await expect(ask(answer)).rejects.toThrow("Try again in 2 h 5 min.");
});

test("a request that the server took counts as sent, answered or not", async () => {
  await expect(ask({ status: 500 })).rejects.toMatchObject({ unsent: false });
  standIn.requests = [];
  const client = new AbortController();
  const asking = ask(null, { signal: client.signal });
  while (!standIn.requests.length) await new Promise(setImmediate);
  client.abort();
  await expect(asking).rejects.toMatchObject({ unsent: false });
});

test("a silent server is given up at the timeout, or when the request is cancelled", async () => {
  await expect(ask(null, { timeoutMs: 50 })).rejects.toThrow("took too long");
  await expect(ask(null, { signal: AbortSignal.timeout(50) })).rejects.toThrow("was stopped");
});
