import { BackupRow } from "../components/backup/BackupRow.js";
import { Page } from "../components/Page.js";
import { DataSummaryCard } from "../components/privacy/DataSummaryCard.js";
import { PayloadPickerCard } from "../components/privacy/PayloadPickerCard.js";
import { PolicyRow } from "../components/privacy/PolicyRow.js";
import { PromiseCard } from "../components/privacy/PromiseCard.js";
import { RoutesCard } from "../components/privacy/RoutesCard.js";
import { SentCard } from "../components/privacy/SentCard.js";
import { WhatCanLeaveCard } from "../components/privacy/WhatCanLeaveCard.js";

export const PrivacyScreen = () => (
  <Page title="Privacy" back>
    <PromiseCard />
    <DataSummaryCard />
    <BackupRow />
    <RoutesCard />
    <WhatCanLeaveCard />
    <SentCard />
    <PayloadPickerCard />
    <PolicyRow />
  </Page>
);
