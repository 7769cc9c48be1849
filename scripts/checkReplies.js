// Passes recorded adapter replies through the app's parser: npm run check:replies -- FILE
import { readFileSync } from "node:fs";
import { z } from "zod";
import { parseReply } from "../src/services/obd/parseReply.js";

const TOLERANCE = 0.001;

const casesSchema = z
  .array(
    z.object({
      id: z.string().optional(),
      command: z.string(),
      raw: z.string(),
      expect: z.union([
        z.object({ values: z.record(z.string(), z.number()) }),
        z.object({ supported: z.array(z.string()) }),
        z.object({ dtcs: z.array(z.string()) }),
        z.object({ volts: z.number() }),
        z.object({ error: z.string() }),
      ]),
    }),
  )
  .min(1);

const isNear = (found, expected) => typeof found === "number" && Math.abs(found - expected) <= TOLERANCE;
const isSameSet = (found, expected) => found && String([...found].sort()) === String([...expected].sort());

const matches = (reply, { values, supported, dtcs, volts, error }) => {
  if (values) {
    const pids = Object.keys(values);
    return (
      isSameSet(Object.keys(reply.values ?? {}), pids) &&
      pids.every((pid) => isNear(reply.values[pid], values[pid]))
    );
  }
  if (supported) return isSameSet(reply.supported, supported);
  if (dtcs) return isSameSet(reply.faultCodes, dtcs);
  return error ? reply.error === error : isNear(reply.volts, volts);
};

const readCases = (file) => {
  try {
    return casesSchema.parse(JSON.parse(readFileSync(file, "utf8").trim()));
  } catch (error) {
    const cause = error instanceof z.ZodError ? z.prettifyError(error) : error.message;
    console.error(file ? `Cannot read ${file}: ${cause}` : "Usage: npm run check:replies -- FILE");
    return process.exit(1);
  }
};

const cases = readCases(process.argv[2]);
let failed = 0;
cases.forEach(({ id, command, raw, expect }, index) => {
  const reply = parseReply(command, raw);
  if (matches(reply, expect)) return;
  failed++;
  const [sent, wanted, found] = [raw, expect, reply].map((value) => JSON.stringify(value));
  console.log(
    `FAIL ${id ?? `#${index + 1}`}: ${command} answered ${sent}\n  expected ${wanted}\n  got      ${found}`,
  );
});
console.log(`${cases.length - failed} passed, ${failed} failed`);
process.exitCode = failed ? 1 : 0;
