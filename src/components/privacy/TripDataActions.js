export const TripDataActions = () => null;
