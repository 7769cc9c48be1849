import { parseJson } from "../../utils/json.js";
import { keychain } from "./keychain.js";

const KEY = "creditReceipt";

export const receipt = {
  readReceipt: async () => parseJson(await keychain.getItem(KEY)),
  saveReceipt: (value) => keychain.setItem(KEY, JSON.stringify(value)),
};
