import { Page } from "../components/Page.js";

export const AdapterPairingScreen = () => <Page title="AdapterPairing" />;
