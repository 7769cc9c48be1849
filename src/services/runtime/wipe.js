export const finishInterruptedWipe = async () => {};
