import { spawn } from "node:child_process";
import { once } from "node:events";
import http from "node:http";
import { text } from "node:stream/consumers";

export const MADE_UP_KEY = "made-up-key";

/** Runs one of the server's entry files on a free loopback port. It sees `env` and nothing of this machine's. */
export const startServerProcess = (entry, env = {}, { cwd } = {}) =>
  new Promise((resolve, reject) => {
    const command = ["--import", "./server/ownPackages.js", `server/${entry}`];
    const child = spawn(process.execPath, command, { cwd, env: { PORT: "0", ...env } });
    const closed = once(child, "close");
    let output = "";
    /** Resolves to the exit code, or null when the signal itself ended the process. */
    const signal = async (name) => {
      child.kill(name);
      return (await closed)[0];
    };
    const stop = () => signal("SIGKILL");
    for (const stream of [child.stdout, child.stderr]) {
      stream.on("data", (chunk) => {
        output += chunk;
        const [, url] = output.match(/listening on (\S+)\n/) ?? [];
        if (url) resolve({ url, stop, signal, getOutput: () => output });
      });
    }
    closed.then(([code]) => reject(new Error(`Exit ${code}: ${output}`)), reject);
  });

/** A loopback server that keeps each request. `answer(request)` gives `{ status, json }`, or nothing to stay silent. */
export const startStandIn = async (answer) => {
  const standIn = { answer, requests: [] };
  const server = http.createServer(async (incoming, response) => {
    const request = { url: incoming.url, headers: incoming.headers, body: await text(incoming) };
    standIn.requests.push(request);
    const reply = await standIn.answer(request);
    if (!reply) return;
    response.writeHead(reply.status ?? 200, { "content-type": "application/json", ...reply.headers });
    response.end(JSON.stringify(reply.json ?? {}));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const stop = () => {
    server.closeAllConnections();
    return new Promise((resolve) => server.close(resolve));
  };
  return Object.assign(standIn, { url: `http://127.0.0.1:${server.address().port}`, stop });
};

/** The Messages API's answer with these content blocks. */
export const modelMessage = (content, stopReason = "end_turn") => ({
  json: {
    id: "msg_scripted",
    type: "message",
    role: "assistant",
    model: "scripted",
    content,
    stop_reason: stopReason,
    stop_sequence: null,
    usage: { input_tokens: 1, output_tokens: 1 },
  },
});

/** A scripted model, for `startStandIn`, that answers with `reword(draft)` for each finding. */
export const rewording =
  (reword) =>
  ({ body }) => {
    const findings = JSON.parse(JSON.parse(body).messages[0].content);
    const wordings = findings.map(({ id, draft }) => ({ id, text: reword(draft) }));
    return modelMessage([{ type: "text", text: JSON.stringify({ wordings }) }]);
  };
