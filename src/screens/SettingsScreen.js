import { Page } from "../components/Page.js";

export const SettingsScreen = () => <Page title="Settings" />;
