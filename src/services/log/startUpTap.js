/** An adapter's settings, and the lists of what the car offers. Live values and the voltage are left out. */
const START_UP = /^(AT(?!RV)|01[02468ACE]0$)/;
const MAX_EXCHANGES = 24;
const MAX_REPLY_LENGTH = 100;

/** Listens in on a transport. `take()` gives the latest start-up dialogue as text, one exchange a line, once. */
export const tapStartUp = (transport) => {
  let exchanges = [];
  let open = null;

  const tap = (channel) => ({
    ...channel,
    write: (bytes) => {
      const command = bytes.trim();
      open = START_UP.test(command) ? { command, reply: "" } : null;
      if (open) exchanges = [...exchanges, open].slice(-MAX_EXCHANGES);
      return channel.write(bytes);
    },
    listen: (onPacket, onEnd) =>
      channel.listen((packet) => {
        if (open?.reply.length < MAX_REPLY_LENGTH) open.reply += packet;
        onPacket(packet);
      }, onEnd),
  });

  const connect = (id) => {
    const { ready, ...connection } = transport.connect(id);
    return { ...connection, ready: ready.then((channels) => channels.map(tap)) };
  };

  const take = () =>
    exchanges
      .splice(0)
      .map(({ command, reply }) => `${command} → ${reply.replace(/[^!-=?-~]+/g, " ").trim() || "no reply"}`)
      .join("\n");

  return { transport: { ...transport, connect }, take };
};
