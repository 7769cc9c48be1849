import { LogView } from "../components/LogView.js";
import { Page } from "../components/Page.js";

export const LogScreen = () => (
  <Page title="Troubleshooting log" back>
    <LogView />
  </Page>
);
