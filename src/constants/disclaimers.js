export const DISCLAIMERS = {
  estimates: "Figures, savings and scores are estimates and may differ from the pump.",
  safety: "Set up while parked, watch the road and obey traffic laws.",
  ai: "AI Reports may be wrong, and health hints are not a mechanic's diagnosis.",
  adapter:
    "Measured fuel figures need a car with an OBD-II port and a Bluetooth LE (ELM327-type) adapter. Classic-Bluetooth adapters are not supported.",
};
