import { Page } from "../components/Page.js";

export const AiPayloadScreen = () => <Page title="AiPayload" />;
