import { Switch } from "react-native";
import { AppText } from "../components/AppText.js";
import { RowCard } from "../components/InfoRow.js";
import { Page } from "../components/Page.js";
import { LastFiringRow } from "../components/settings/LastFiringRow.js";
import { LinkStepsCard } from "../components/settings/LinkStepsCard.js";
import { VehicleLinksCard } from "../components/settings/VehicleLinksCard.js";
import { usePalette } from "../hooks/usePalette.js";
import { switchLink } from "../services/runtime/startLink.js";
import { usePreferenceStore } from "../stores/preferenceStore.js";

export const StartLinkScreen = () => {
  const isOn = usePreferenceStore((preferences) => preferences.isLinkOn);
  const { accentFill, onFill, secondary } = usePalette();
  return (
    <Page title="Start without taps" back>
      <RowCard
        title="Start by link"
        detail="Give the link to an automation, and a trip starts when the car’s Bluetooth connects."
      >
        <Switch
          aria-label="Start by link"
          value={isOn}
          onValueChange={switchLink}
          trackColor={{ true: accentFill, false: secondary }}
          thumbColor={onFill}
        />
      </RowCard>
      {isOn ? (
        <>
          <LastFiringRow />
          <VehicleLinksCard />
          <LinkStepsCard />
        </>
      ) : null}
      <AppText variant="secondary">You can also hold the app’s icon, and choose “Start a trip”.</AppText>
    </Page>
  );
};
