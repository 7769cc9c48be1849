import { Page } from "../components/Page.js";

export const RecordScreen = () => <Page title="Record" />;
