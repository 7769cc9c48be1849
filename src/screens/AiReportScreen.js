import { Page } from "../components/Page.js";

export const AiReportScreen = () => <Page title="AiReport" />;
