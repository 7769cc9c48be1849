import { Page } from "../components/Page.js";

export const PrivacyScreen = () => <Page title="Privacy" />;
