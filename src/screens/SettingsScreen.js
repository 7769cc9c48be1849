import { CreditsRow } from "../components/aiReport/CreditsRow.js";
import { AppText } from "../components/AppText.js";
import { BackupRow } from "../components/backup/BackupRow.js";
import { Card } from "../components/Card.js";
import { RowCard } from "../components/InfoRow.js";
import { Page } from "../components/Page.js";
import { DataSummaryCard } from "../components/privacy/DataSummaryCard.js";
import { DeleteDataButton } from "../components/privacy/DeleteDataButton.js";
import { BackgroundStatusCard } from "../components/record/BackgroundStatusCard.js";
import { AutoEndCard } from "../components/settings/AutoEndCard.js";
import { CurrencyRow } from "../components/settings/CurrencyRow.js";
import { StartLinkRow } from "../components/settings/StartLinkRow.js";
import { UnitsControl } from "../components/settings/UnitsControl.js";
import { DemoCard } from "../components/trips/DemoCard.js";
import { DISCLAIMERS } from "../constants/disclaimers.js";

export const SettingsScreen = ({ navigation }) => (
  <Page title="Settings">
    <BackgroundStatusCard />
    <Card title="Units">
      <UnitsControl />
      <CurrencyRow />
    </Card>
    <AutoEndCard />
    <StartLinkRow onPress={() => navigation.navigate("StartLink")} />
    <CreditsRow />
    <BackupRow />
    <RowCard
      icon="shield-lock-outline"
      title="Privacy"
      detail="What is stored, and what can leave"
      aria-label="Privacy"
      onPress={() => navigation.navigate("Privacy")}
    />
    <DataSummaryCard />
    <DeleteDataButton />
    <DemoCard />
    <RowCard
      icon="text-box-search-outline"
      title="Troubleshooting log"
      detail="For when something goes wrong"
      aria-label="Troubleshooting log"
      onPress={() => navigation.navigate("Log")}
    />
    <Card title="Good to know">
      {Object.values(DISCLAIMERS).map((disclaimer) => (
        <AppText key={disclaimer} variant="secondary">
          {disclaimer}
        </AppText>
      ))}
    </Card>
  </Page>
);
