export const DataSummaryCard = () => null;
