import { Page } from "../components/Page.js";

export const TripReportScreen = () => <Page title="TripReport" />;
