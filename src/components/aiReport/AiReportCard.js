export const AiReportCard = () => null;
