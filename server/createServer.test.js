import { sum } from "d3-array";
import * as fc from "fast-check";
import { MAX_PAYLOAD_S, SENT_SERIES, holdsTrip } from "../src/services/aiReport/payloadSchema.js";
import { fillItem } from "../src/services/aiReport/reply.js";
import { FORMATS } from "../src/utils/format.js";
import { simulatePayload } from "../test/simulatedPayload.js";
import { MAX_BODY_BYTES, createServer } from "./createServer.js";
import { findingsOf } from "./findings/findingsOf.js";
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
const fuelOf = (items) => sum(items, ({ amounts }) => amounts.fuel?.value);

describe("the figures", () => {
  const dropping = (from, to) => (rows) => rows.filter(({ tS }) => tS < from || tS > to);

  test.each([
    ["a petrol car", {}],
    ["a diesel", { fuelType: "diesel", seed: 2 }],
    ["a hybrid", { fuelType: "hybrid", seed: 3 }],
    ["the phone alone", { phone: true, seed: 4 }],
    ["a trip with a long gap", { alter: dropping(500, 1500), seed: 5 }],
  ])("are the Trip Report's for %s, and count no fuel twice", async (_name, drive) => {
    const { analysis, payload: sent } = await simulatePayload(drive);
    const { addedFuel, inControl, notInControl, changes } = await sectionsFor(sent);
    const [{ amounts }, ...causes] = addedFuel;
    const { added } = analysis.report;

    expect(amounts.fuel?.value ?? null).toBe(analysis.figures.fuelUsedL);
    expect(amounts.consumption?.value ?? null).toBe(analysis.figures.lPer100);
    expect(inControl[1].amounts.score.value).toBe(analysis.figures.drivingScore);
    expect(causes.map((cause) => fuelOf([cause]))).toEqual(
      added.causes.map(({ fuelL }) => fuelL).filter((fuelL) => fuelL > 0.005),
    );
    expect(fuelOf([...inControl, ...notInControl])).toBeCloseTo(fuelOf(causes), 9);
    expect(fuelOf(causes)).toBeLessThan(added.totalL);
    expect(fuelOf(changes)).toBeLessThanOrEqual(fuelOf(inControl) + 1e-9);
    const savings = changes.map((change) => fuelOf([change]));
    expect(savings).toEqual([...savings].sort((a, b) => b - a));
  });

  test("read in the driver's units", async () => {
    const hour = constant(3600, { speedKmh: 90, gradePct: 0, fuelRateLh: 5.4, rpm: 2000, coolantC: 90 });
    const recentAverage = { metric: "lPer100", average: 7, tripCount: 5 };
    const [trip] = (await sectionsFor({ ...hour, recentAverage })).addedFuel;
    expect([fillItem(trip, FORMATS.metric), fillItem(trip, FORMATS.us)]).toEqual([
      "The trip used 5.40 L. That is 6.0 L/100 km. Your average over 5 earlier trips is 7.0 L/100 km.",
      "The trip used 1.43 gal. That is 39.2 mpg. Your average over 5 earlier trips is 33.6 mpg.",
    ]);
  });

  test.each([
    ["Slow warm-up", { speedKmh: 60, rpm: 2000, coolantC: 55, fuelRateLh: 4 }],
    ["High idle", { speedKmh: 1, rpm: 1400, coolantC: 90, fuelRateLh: 1 }],
    ["Nothing stood out", { speedKmh: 60, rpm: 2000, coolantC: 90, fuelRateLh: 4 }],
    ["No engine data", { speedKmh: 60, rpm: null, coolantC: null, fuelRateLh: null }],
  ])("give the hint %p with a caveat", async (title, values) => {
    const { health } = await sectionsFor(constant(1800, { gradePct: 0, ...values }));
    expect(health).toEqual([expect.objectContaining({ title, caveat: expect.any(String) })]);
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
        expect((await post(body)).statusCode).toBe(200);
        for (const finding of await findingsOf(body)) {
          expect(faultIn(finding.text, finding)).toBeNull();
          if (finding.title !== "This trip")
            expect(fillItem(finding, FORMATS.metric)).not.toMatch(/\b0\.00 L/);
          expect(finding.amounts.share?.value ?? 0).toBeLessThanOrEqual(1 + 1e-9);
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
