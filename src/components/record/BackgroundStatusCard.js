export const BackgroundStatusCard = () => null;
