import { Page } from "../components/Page.js";

export const VehiclesScreen = () => <Page title="Vehicles" />;
