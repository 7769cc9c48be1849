import { parseJson } from "../../utils/json.js";

const KEY = "creditReceipt";

export const receipt = {
  readReceipt: async () => parseJson(localStorage.getItem(KEY)),
  saveReceipt: async (value) => localStorage.setItem(KEY, JSON.stringify(value)),
};
