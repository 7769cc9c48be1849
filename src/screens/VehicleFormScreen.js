import { Page } from "../components/Page.js";

export const VehicleFormScreen = () => <Page title="VehicleForm" />;
