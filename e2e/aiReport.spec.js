import { LOCAL_SERVER_PORT } from "../src/services/aiReport/localServer.js";
import { startServerProcess, startStandIn } from "../test/aiServer.js";
import { expect, expectAccessible, openApp, openTab, press, test } from "./fixtures.js";

const LOCAL_SERVER = `http://127.0.0.1:${LOCAL_SERVER_PORT}`;

let server;
test.beforeAll(async () => (server = await startServerProcess("startLocal.js")));
test.afterAll(() => server.stop());
test.use({ allowedOrigins: [LOCAL_SERVER] });

const see = (page, text) => expect(page.getByText(text).filter({ visible: true })).toBeVisible();

for (const [colorScheme, demo] of [
  ["light", "adapter"],
  ["dark", "phone only"],
]) {
  test(`a newcomer gets an AI Report of the demo with ${demo} from the local server`, async ({
    page,
    context,
  }) => {
    const requests = [];
    page.on("request", (request) => request.method() !== "GET" && requests.push(request));
    // The test's server has a port of its own, so that one left running is not disturbed.
    await page.route(`${LOCAL_SERVER}/**`, (route) =>
      route.continue({ url: route.request().url().replace(LOCAL_SERVER, server.url) }),
    );
    await page.emulateMedia({ colorScheme });
    await openApp(page);
    await press(page, `Demo with ${demo}`);

    await press(page, "Get AI Report");
    await press(page, "See exactly what is sent");
    await see(page, "What it leaves out");
    await expectAccessible(page);
    await press(page, "In full", "radio");
    await see(page, '"speedKmh": [');
    await expectAccessible(page);
    await press(page, "Back");

    await context.setOffline(true);
    await press(page, "Get AI Report");
    await see(page, "You're offline");
    await context.setOffline(false);
    await expect(page.getByText("You're offline")).toBeHidden();
    expect(requests).toEqual([]);

    await press(page, "Get AI Report");
    await page.getByRole("button", { name: "Send and use 1 credit" }).dblclick();
    await see(page, "Not written by a model");
    await expect(page.getByRole("heading", { name: "Ranked changes" })).toBeVisible();
    await expectAccessible(page);
    expect(requests).toHaveLength(1);

    await page.reload();
    await openTab(page, "Settings");
    await press(page, "AI Report credits: 4 credits left");
    await page.getByRole("button", { name: "Buy 10 AI Reports" }).dblclick({ delay: 60 });
    await expect(page.getByRole("group", { name: "14 credits left" })).toBeVisible();
    await expectAccessible(page);
  });
}

test("a reload in mid-request returns the credit", async ({ page }) => {
  await page.route(`${LOCAL_SERVER}/**`, () => {});
  await openApp(page);
  await press(page, "Demo with phone only");
  await press(page, "Get AI Report");
  const sent = page.waitForRequest(`${LOCAL_SERVER}/ai-report`);
  await press(page, "Send and use 1 credit");
  await see(page, "Writing your report");
  await sent;
  await page.reload();
  await see(page, "An AI Report was interrupted. Your credit was returned.");
  await openTab(page, "Settings");
  await see(page, "5 credits left");
});

test.describe(() => {
  test.use({ expectedConsole: /Failed to load resource/ });

  test("Privacy counts a request that the server took, and not a refused connection", async ({ page }) => {
    const standIn = await startStandIn(() => null);
    await page.route(`${LOCAL_SERVER}/**`, (route) => route.continue({ url: `${standIn.url}/ai-report` }));
    await openApp(page);
    await press(page, "Demo with phone only");
    await press(page, "Get AI Report");
    await press(page, "Send and use 1 credit");
    await expect.poll(() => standIn.requests.length).toBe(1);
    await standIn.stop();
    await press(page, "Try again");
    const refused = page.waitForEvent("requestfailed");
    await press(page, "Send and use 1 credit");
    await refused;
    await see(page, "The AI Report server could not be reached.");

    await page.reload();
    await openTab(page, "Settings");
    await press(page, "Privacy");
    await see(page, /^1 AI Report request, /);
    await see(page, "Not sent, no connection, credit returned");
    await press(page, "Privacy policy");
    await see(page, "Keeping and deleting");
    await expectAccessible(page);
  });
});
