const GENUINE = {
  name: "Simulated ELM327",
  version: "ELM327 v2.2",
  /** As ATDPN names it: 3 is ISO 9141, 6 is CAN, 7 is CAN with long addresses. */
  protocol: 6,
  connectMs: 600,
  resetMs: 800,
  settingMs: 30,
  searchMs: 700,
  failedSearchMs: 2000,
  /** The car's answer, and then the adapter's wait for further units. */
  requestMs: 250,
  pidsPerRequest: 6,
  /** Commands that are answered with "?" and have no effect. */
  refuses: [],
  /** What comes before the version text after a reset. */
  resetNoise: "",
  /** Further control units: `values` overrides what they share with the engine's. */
  otherUnits: [],
  /** `{ afterMs, forMs }`: each connection lasts so long, and then the adapter is away for so long. */
  drops: null,
  /** It is silent for this long after it is first listened to, while the phone asks whether to pair. */
  bondMs: 0,
};

/** The kinds of adapter and car that the simulated ELM327 can play. */
export const ADAPTER_CHARACTERS = {
  genuine: GENUINE,
  fast: { ...GENUINE, name: "Simulated fast adapter", requestMs: 35, settingMs: 15 },
  kLine: {
    ...GENUINE,
    name: "Simulated slow K-line",
    protocol: 3,
    searchMs: 5000,
    failedSearchMs: 8000,
    requestMs: 300,
    pidsPerRequest: 0,
  },
  clone: {
    ...GENUINE,
    name: "Simulated clone",
    version: "ELM327 v1.5",
    pidsPerRequest: 1,
    refuses: ["ATE0", "ATL0", "ATS0", "ATH1"],
    resetNoise: "\0\0\xfc",
  },
  severalUnits: {
    ...GENUINE,
    name: "Simulated car with several units",
    protocol: 7,
    otherUnits: [
      { address: 0x18, pids: ["05", "0C", "0D"], values: { coolantC: 20 } },
      { address: 0x0b, pids: ["0D"], values: { wheelSpeedKmh: 255 } },
    ],
  },
  drops: { ...GENUINE, name: "Simulated adapter that drops", drops: { afterMs: 120_000, forMs: 15_000 } },
};
