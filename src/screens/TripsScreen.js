import { Page } from "../components/Page.js";

export const TripsScreen = () => <Page title="Trips" />;
