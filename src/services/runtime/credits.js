export const startCredits = async () => {};
