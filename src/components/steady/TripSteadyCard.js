export const TripSteadyCard = () => null;
