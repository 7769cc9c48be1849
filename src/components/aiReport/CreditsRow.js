export const CreditsRow = () => null;
