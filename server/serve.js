import { createServer } from "./createServer.js";
import { readListening } from "./settings.js";

/** Listens until told to stop, finishing the reports under way first, or says why it cannot start. */
export const serve = async (createWriter) => {
  try {
    const writer = createWriter();
    const { host, port, ...limits } = readListening(process.env);
    const onFailure = (kind) => console.error(`A report failed: ${kind}`);
    const server = await createServer({ writer, onFailure, ...limits });
    const address = await server.listen({ host, port });
    for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => server.stop());
    console.log(`AI Report server (${writer.model}) listening on ${address}`);
  } catch (error) {
    console.error(`The server did not start.\n${error.message}`);
    process.exitCode = 1;
  }
};
