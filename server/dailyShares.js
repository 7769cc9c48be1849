import { createHmac, randomBytes } from "node:crypto";
import rateLimit from "@fastify/rate-limit";
import { millisecondsInDay } from "date-fns/constants";
import { refusal } from "./refusal.js";

/** Each slot stands for some 65,000 IPv4 addresses, yet two of a day's clients seldom meet in one. */
const SLOTS = 2 ** 16;
/** A household is commonly given this much of the IPv6 space, and may use any address in it. */
const IPV6_PREFIX_BITS = 56;

/**
 * Counts the UTC day's reports, in all and for each client, without knowing who anyone is. A client is only a
 * slot in a table of counters, chosen by hashing its address with a key that is thrown away with the day.
 */
export const createDailyShares = ({ reportsPerDay, reportsPerClientDay, now }) => {
  let today;
  const openDay = () => {
    const number = Math.floor(now() / millisecondsInDay);
    if (today?.number !== number)
      today = { number, key: randomBytes(32), used: 0, usedBySlot: new Uint32Array(SLOTS) };
    return today;
  };

  const slotOf = (address) =>
    createHmac("sha256", openDay().key)
      .update(rateLimit.normalizeIP(address, IPV6_PREFIX_BITS))
      .digest()
      .readUInt32BE() % SLOTS;

  /** Counts one report or throws a refusal. The function that it returns gives the report back to its day. */
  const take = (address) => {
    const [day, slot] = [openDay(), slotOf(address)];
    const untilTomorrowS = Math.ceil((millisecondsInDay - (now() % millisecondsInDay)) / 1000);
    if (day.usedBySlot[slot] >= reportsPerClientDay)
      throw refusal(429, "This client has had its reports for today.", untilTomorrowS);
    if (day.used >= reportsPerDay)
      throw refusal(503, "The daily limit of reports has been reached.", untilTomorrowS);
    const count = (reports) => {
      day.used += reports;
      day.usedBySlot[slot] += reports;
    };
    count(1);
    return () => count(-1);
  };

  return { slotOf, take };
};
