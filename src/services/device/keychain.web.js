/** A browser has no keychain. This is as safe as the trips beside it. */
export const keychain = {
  getItem: async (name) => localStorage.getItem(name),
  setItem: async (name, text) => localStorage.setItem(name, text),
  removeItem: async (name) => localStorage.removeItem(name),
};
