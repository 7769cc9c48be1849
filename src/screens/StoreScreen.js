import { Page } from "../components/Page.js";

export const StoreScreen = () => <Page title="Store" />;
