const KEY = "creditReceipt";

export const receipt = {
  readReceipt: async () => JSON.parse(localStorage.getItem(KEY)),
  saveReceipt: async (value) => localStorage.setItem(KEY, JSON.stringify(value)),
};
