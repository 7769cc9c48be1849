import { Page } from "../components/Page.js";

export const SteadySpeedScreen = () => <Page title="SteadySpeed" />;
