import { screen } from "@testing-library/react-native";
import { FAKE_ADAPTER_ID, radio } from "../fakeBluetooth.js";
import { SYSTEMS } from "../fakePhone/characters.js";
import { phone } from "../fakePhone/phone.js";
import { everyTrip, newPhone, startTrip, stopTrip } from "../fakePhone/trip.js";
import { renderApp } from "../renderApp.js";

describe.each(SYSTEMS)("on %s, a clock that is set inside a tunnel", (system) => {
  test.each([
    [120, "stay behind", 0],
    [3600, "follow", 3600],
  ])("by %i s, with fixes that %s, adds neither distance nor time", async (clockAheadS, _, receiverS) => {
    await newPhone({ system }, { adapterId: FAKE_ADAPTER_ID });
    radio.addAdapter({ car: phone.car });
    await renderApp();
    await startTrip();
    await phone.lock();
    await phone.drive(60, 40);
    await phone.drive(60, 30, { heard: false });
    await phone.change({ clockAheadS, receiverBehindS: -receiverS });
    await phone.drive(60, 40, { heard: false });
    await phone.drive(60, 40);
    await phone.stand(15);
    await phone.unlock();
    expect(await screen.findByLabelText("Distance: 2.5 km")).toBeOnTheScreen();
    await stopTrip();
    const [trip, ...others] = await everyTrip();
    expect([trip.distanceKm, trip.gapS, others]).toEqual([expect.closeTo(2.5, 1), 0, []]);
    expect(trip.durationS).toBeLessThan(175);
  });
});
