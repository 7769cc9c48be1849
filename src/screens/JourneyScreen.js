import { Page } from "../components/Page.js";

export const JourneyScreen = () => <Page back title="Journey" />;
