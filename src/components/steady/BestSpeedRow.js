export const BestSpeedRow = () => null;
