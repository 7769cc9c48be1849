import { MAX_PAYLOAD_HOURS, MAX_PAYLOAD_S, holdsTrip } from "./payloadSchema.js";
import { loadPayload } from "./payload.js";

/**
 * Takes a credit, asks for a report and stores it. The database alone says whether a report was delivered,
 * and every other way out, a kill included, ends in the ledger giving the credit back.
 */
export const createRequester = ({ storage, ledger, getServer, requireOnline, fetchReport, newId, pause }) => {
  const running = new Map();

  /** Throws what stands in the way of a request, before any credit is taken. */
  const check = async (trip) => {
    await requireOnline();
    if (!getServer().url) throw new Error("This build of the app has no AI Report server.");
    // A trip gets one report, which would cover only its first part if it then reopened.
    if (await storage.recording.isOpen(trip.id)) {
      throw new Error("This trip carries on if you drive on. Ask for its AI Report in a few minutes.");
    }
    if (trip.durationS > MAX_PAYLOAD_S) {
      throw new Error(`An AI Report covers trips of up to ${MAX_PAYLOAD_HOURS} hours.`);
    }
  };

  const refund = async (id, { unsent } = {}) => {
    // A full disk must not hold up the refund. A row that stays pending is never shown as a report.
    await storage.aiReports.markRefunded(id, { unsent }).catch(() => {});
    return ledger.settle(id, { delivered: false });
  };

  const run = async (trip, id, signal) => {
    if (await storage.aiReports.get(trip.id)) return true;
    await check(trip);
    const payload = await loadPayload(storage, trip.id, pause);
    if (!holdsTrip(payload.perSecond))
      throw new Error("Too little of this trip was recorded for an AI Report.");
    const body = JSON.stringify(payload);
    if (signal.aborted) return false;
    await ledger.take(id);
    try {
      await storage.aiReports.begin({ id, tripId: trip.id, bytes: body.length });
      await storage.aiReports.complete(id, await fetchReport({ server: getServer(), body, signal }));
    } catch (error) {
      await refund(id, error);
      if (signal.aborted) return false;
      throw Object.assign(error, { refunded: true });
    }
    // The report is safe. If this write fails, the next launch closes the use.
    await ledger.settle(id, { delivered: true }).catch(() => {});
    return true;
  };

  /** Settles the uses that an earlier run of the app left open. Resolves to how many it refunded. */
  const settleInterrupted = async () => {
    const isRunning = (id) => [...running.values()].some((request) => request.id === id);
    let refunded = 0;
    for (const id of await ledger.load()) {
      if (isRunning(id)) continue;
      if (await storage.aiReports.wasDelivered(id)) await ledger.settle(id, { delivered: true });
      else if (await refund(id)) refunded++;
    }
    return refunded;
  };

  return {
    check,
    settleInterrupted,

    /** Resolves to true once the report is stored, or false if cancelled. A second call for the trip joins the first. */
    request: (trip) => {
      if (!running.has(trip.id)) {
        const id = newId();
        const controller = new AbortController();
        const done = run(trip, id, controller.signal).finally(() => running.delete(trip.id));
        running.set(trip.id, { id, controller, done });
      }
      return running.get(trip.id).done;
    },

    /** Resolves once no request can write anything more, and no credit depends on what the database says. */
    cancelAll: async () => {
      const requests = [...running.values()];
      requests.forEach(({ controller }) => controller.abort());
      await Promise.allSettled(requests.map(({ done }) => done));
      await settleInterrupted();
    },
  };
};
