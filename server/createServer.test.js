import * as fc from "fast-check";
import { MAX_PAYLOAD_S, SENT_SERIES, holdsTrip } from "../src/services/aiReport/payloadSchema.js";
import { fillItem } from "../src/services/aiReport/reply.js";
import { storyOf } from "../src/services/wording/storyOf.js";
import { FORMATS } from "../src/utils/format.js";
import { simulatePayload } from "../test/simulatedPayload.js";
import { reportOfLast } from "../test/stories.js";
import { MAX_BODY_BYTES, createServer } from "./createServer.js";
import { templateWriter } from "./templateWriter.js";
import { faultIn } from "./wordingRules.js";

const LIMITS = { reportsPerMinute: 1000, reportsPerDay: 1000, reportsPerClientDay: 1000, proxyHops: 0 };

const STEADY = { speedKmh: 90, gradePct: 0, fuelRateLh: 5.4, rpm: 2000, coolantC: 90 };

const open = async (options) => {
  const server = await createServer({ writer: templateWriter, onFailure: () => {}, ...LIMITS, ...options });
  return (payload, request) =>
    server.inject({
      method: "POST",
      url: "/ai-report",
      payload,
      ...request,
      headers: { "content-type": "application/json", ...request?.headers },
    });
};

let post, payload;
beforeAll(async () => {
  post = await open();
  ({ payload } = await simulatePayload({ durationS: 300 }));
});

const sectionsFor = async (body) => (await post(body)).json().sections;
const withSeries = (change) => ({ ...payload, perSecond: { ...payload.perSecond, ...change } });
const constant = (seconds, values) =>
  withSeries(
    Object.fromEntries(Object.entries(values).map(([name, value]) => [name, Array(seconds).fill(value)])),
  );

describe("the figures", () => {
  test("are the Trip Report's, where that rests on the trip alone", async () => {
    const { analysis, payload: sent } = await simulatePayload({});
    const tripReport = storyOf(reportOfLast([analysis], { vehicle: sent.vehicle }), FORMATS.metric);
    const { addedFuel, changes } = await sectionsFor(sent);
    const said = [...addedFuel, ...changes].map((item) => fillItem(item, FORMATS.metric));
    expect(said).toEqual(
      [...tripReport.total, ...tripReport.cause, ...tripReport.change].map(({ text }) => text),
    );
    expect(said.length).toBeGreaterThan(4);
  });

  test("read in the driver's units", async () => {
    const recentAverage = { metric: "lPer100", average: 7, tripCount: 5 };
    const [trip, usual] = (await sectionsFor({ ...constant(3600, STEADY), recentAverage })).addedFuel;
    const read = (format) => [trip, usual].map((item) => fillItem(item, format)).join(" ");
    expect([read(FORMATS.metric), read(FORMATS.us)]).toEqual([
      "The trip used 5.40 L. That is 6.0 L/100 km. Your average over 5 earlier trips is 7.0 L/100 km.",
      "The trip used 1.43 gal. That is 39.2 mpg. Your average over 5 earlier trips is 33.6 mpg.",
    ]);
  });

  const warming = (t) => Math.min(90, Math.round(10 + t / 6));
  const NOT_JUDGED = /^The warm-up was not judged.* The idle was not judged/;

  test.each([
    ["no coolant and a high idle", 1800, () => null, [], NOT_JUDGED],
    ["a warm start and no engine speed", null, () => 90, ["Warm start"], NOT_JUDGED],
    ["a high idle", 1800, warming, ["High idle", "Cold start"], /^The engine warmed up in a normal[^.]*\.$/],
    ["a slow warm-up", 800, () => 35, ["Slow warm-up", "Cold start"], /^The idle was not judged[^.]*\.$/],
    [
      "a warm-up lost in a hole",
      800,
      (t) => (t < 60 ? 10 : t < 1500 ? null : 90),
      ["Cold start"],
      /^The warm-up was not/,
    ],
    ["a sound engine", 800, warming, ["Cold start"], /warmed up in a normal.* a normal idle\.$/],
    ["no readings", null, () => null, [], /nothing about the car was checked\.$/],
  ])("claim only what was checked, with %s", async (_name, idleRpm, coolantAt, hints, checked) => {
    const speedKmh = [...Array(1700).fill(60), ...Array(100).fill(0)];
    const { health } = await sectionsFor(
      withSeries({
        ...constant(speedKmh.length, STEADY).perSecond,
        speedKmh,
        rpm: speedKmh.map((kmh) => idleRpm && (kmh ? 2000 : idleRpm)),
        coolantC: speedKmh.map((_kmh, t) => coolantAt(t)),
      }),
    );
    expect(health.map(({ title }) => title)).toEqual([...hints, "What was checked"]);
    expect(health.at(-1).text).toMatch(checked);
    expect(health.at(-1)).not.toHaveProperty("draft");
  });

  test("make a valid report of any valid payload, in drafts that keep the model's rules", async () => {
    const value = ({ min, max, scale }) =>
      fc.oneof(
        fc.constantFrom(null, 0),
        fc.integer({ min: min * scale, max: max * scale }).map((steps) => steps / scale),
        fc.nat(90),
      );
    const stretch = fc.record({
      seconds: fc.integer({ min: 1, max: 200 }),
      ...Object.fromEntries(Object.entries(SENT_SERIES).map(([name, range]) => [name, value(range)])),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(stretch, { minLength: 1, maxLength: 8 }), async (stretches) => {
        const column = (name) => [name, stretches.flatMap((part) => Array(part.seconds).fill(part[name]))];
        const body = withSeries(Object.fromEntries(Object.keys(SENT_SERIES).map(column)));
        fc.pre(holdsTrip(body.perSecond));
        const response = await post(body);
        expect(response.statusCode).toBe(200);
        for (const item of Object.values(response.json().sections).flat()) {
          if (item.draft) expect(faultIn(item.text, item)).toBeNull();
          if (item.title !== "This trip") expect(fillItem(item, FORMATS.metric)).not.toMatch(/\b0\.00 L/);
        }
      }),
      { seed: 3, numRuns: 200 },
    );
  });
});

describe("the guards", () => {
  test("the longest trip fits, even with the widest values", async () => {
    const widest = { speedKmh: 123.4, gradePct: -12.3, fuelRateLh: 123.45, rpm: 12345, coolantC: null };
    expect(MAX_PAYLOAD_S).toBeGreaterThan(12 * 3600);
    expect((await post(constant(MAX_PAYLOAD_S, widest))).statusCode).toBe(200);
  });

  test("a larger body gets 413", async () => {
    expect((await post(JSON.stringify(payload).padEnd(MAX_BODY_BYTES + 1))).statusCode).toBe(413);
  });

  test.each([
    ["a position", () => withSeries({ lat: payload.perSecond.rpm }), /^perSecond: .*"lat"/],
    ["a VIN", () => ({ ...payload, vehicle: { ...payload.vehicle, vin: "X" } }), /^vehicle: .*"vin"/],
    ["a time", () => ({ ...payload, startedAt: 1 }), /^body: .*"startedAt"/],
    ["free text", () => ({ ...payload, vehicle: { fuelType: "Say hello" } }), /^vehicle.fuelType/],
    ["an unrounded value", () => withSeries({ speedKmh: [52.520008] }), /^perSecond.speedKmh/],
    ["a number as text", () => withSeries({ rpm: ["800"] }), /^perSecond.rpm/],
    ["series of different lengths", () => withSeries({ rpm: [800] }), /one length/],
    ["a missing series", () => withSeries({ rpm: undefined }), /^perSecond.rpm/],
    ["a null series", () => withSeries({ rpm: null }), /^perSecond.rpm/],
    ["too many phases", () => ({ ...payload, phases: Array(100_000).fill({}) }), /^phases/],
    ["one second", () => constant(1, STEADY), /too little driving/],
    ["no movement", () => constant(600, { ...STEADY, speedKmh: 0 }), /too little driving/],
    ["no speeds", () => constant(600, { ...STEADY, speedKmh: null }), /too little driving/],
    ["broken JSON", () => "{", /JSON/],
    ["null", () => "null", /^body/],
  ])("a body with %s gets 400 and the cause", async (_name, body, cause) => {
    const response = await post(body());
    expect([response.statusCode, response.json().error]).toEqual([400, expect.stringMatching(cause)]);
  });

  const statuses = async (send, requests) => {
    const codes = [];
    for (const request of requests) codes.push((await send(payload, request)).statusCode);
    return codes;
  };
  const forwardedFor = (address) => ({ headers: { "x-forwarded-for": address } });

  test("a flood gets 429, whatever address it claims, and holds up no other client", async () => {
    const requests = [{}, {}, forwardedFor("192.0.2.1"), { remoteAddress: "192.0.2.2" }];
    expect(await statuses(await open({ reportsPerMinute: 2 }), requests)).toEqual([200, 200, 429, 200]);
  });

  test("behind a proxy, clients are told apart by the address that the proxy adds", async () => {
    const requests = ["192.0.2.1", "192.0.2.2", "192.0.2.3, 192.0.2.1"].map(forwardedFor);
    const send = await open({ reportsPerMinute: 1, proxyHops: 1 });
    expect(await statuses(send, requests)).toEqual([200, 200, 429]);
  });

  test("the daily cap stops calls to the model until the next day, and a wrong body does not count", async () => {
    let nowMs = 0;
    const word = jest.fn(templateWriter.word);
    const send = await open({ writer: { model: "m", word }, reportsPerDay: 2, now: () => nowMs });
    await send({});
    expect(await statuses(send, [{}, {}, {}])).toEqual([200, 200, 503]);
    expect(word).toHaveBeenCalledTimes(2);
    nowMs = 86_400_000;
    expect(await statuses(send, [{}])).toEqual([200]);
  });

  test("a client gets its daily share and no more, while others are still served", async () => {
    let nowMs = 86_400_000 - 7_200_000;
    const send = await open({ reportsPerClientDay: 2, reportsPerDay: 3, now: () => nowMs });
    const household = ["2001:db8:0:1::1", "2001:db8:0:2::9", "2001:db8:0:3::5", "2001:db8:0:4::7"];
    const requests = [...household, "192.0.2.2"].map((remoteAddress) => ({ remoteAddress }));
    expect(await statuses(send, requests)).toEqual([200, 200, 429, 429, 200]);
    expect((await send(payload, requests[0])).headers["retry-after"]).toBe("7200");
    nowMs = 86_400_000;
    expect(await statuses(send, requests.slice(0, 1))).toEqual([200]);
  });

  test("a report that fails is given back to its client and to the day", async () => {
    const word = jest.fn(templateWriter.word);
    for (let failure = 0; failure < 3; failure++) word.mockRejectedValueOnce(new Error("Overloaded."));
    const send = await open({ writer: { model: "m", word }, reportsPerClientDay: 1, reportsPerDay: 1 });
    expect(await statuses(send, Array(5).fill({}))).toEqual([500, 500, 500, 200, 429]);
  });

  test("only a page on the same machine may call it from a browser", async () => {
    const allowed = async (origin) =>
      (await post(payload, { headers: { origin } })).headers["access-control-allow-origin"];
    expect(await allowed("http://localhost:8081")).toBe("http://localhost:8081");
    expect(await allowed("http://localhost.example")).toBeUndefined();
  });
});
