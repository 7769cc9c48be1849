import { Page } from "../components/Page.js";

export const RouteMapScreen = () => <Page title="RouteMap" />;
