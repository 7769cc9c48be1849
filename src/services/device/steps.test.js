import { SYSTEMS } from "../../../test/fakePhone/characters.js";
import { phone } from "../../../test/fakePhone/phone.js";
import { askForMotion, watchSteps } from "./steps.js";

const countSteps = async (settings, scene) => {
  phone.reset(settings);
  const heard = [];
  const stop = watchSteps((steps) => heard.push(steps));
  await phone.wait(1);
  await scene(stop);
  await stop();
  return heard.reduce((total, { count }) => total + count, 0);
};

test("a locked iPhone gives each step once", async () => {
  const count = await countSteps({ system: "ios" }, async () => {
    await phone.lock();
    await phone.walk(30);
    await phone.wait(60);
  });
  expect(count).toBe(60);
});

test("Android gives steps on screen, and those from a locked stretch do not pass for new ones", async () => {
  const count = await countSteps({ system: "android" }, async () => {
    await phone.walk(10);
    await phone.wait(10);
    await phone.lock();
    await phone.walk(100);
    await phone.unlock();
    await phone.walk(1);
    await phone.wait(25);
  });
  expect(count).toBe(20);
});

describe.each(SYSTEMS)("on %s", (system) => {
  test.each(["unasked", "denied", "absent"])(
    "motion that is %s gives no steps or question",
    async (motion) => {
      expect(await countSteps({ system, motion }, () => phone.walk(30))).toBe(0);
      expect(phone.questions).toEqual([]);
    },
  );

  test("a counter that counts none says so", async () => {
    phone.reset({ system });
    const counts = [];
    const stop = watchSteps(({ count }) => counts.push(count));
    await phone.wait(35);
    await stop();
    expect(counts).toEqual([0, 0, 0]);
  });

  test("nothing is heard after stopping", async () => {
    expect(await countSteps({ system }, (stop) => stop().then(() => phone.walk(30)))).toBe(0);
  });

  test.each([
    ["unasked", ["motion"]],
    ["absent", []],
  ])("onboarding with motion %s asks %j and carries on", async (motion, questions) => {
    phone.reset({ system, motion, allows: "denied" });
    await askForMotion();
    expect(phone.questions).toEqual(questions);
  });
});
