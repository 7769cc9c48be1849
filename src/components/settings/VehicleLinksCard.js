import { useVehicles } from "../../hooks/useVehicles.js";
import { renewLink, startLinkFor } from "../../services/runtime/startLink.js";
import { usePreferenceStore } from "../../stores/preferenceStore.js";
import { AppText } from "../AppText.js";
import { Card } from "../Card.js";
import { ConfirmButton } from "../ConfirmButton.js";
import { CopyButton } from "../CopyButton.js";
import { Loaded } from "../StateView.js";

const Links = ({ vehicles }) => {
  const secret = usePreferenceStore((preferences) => preferences.linkSecret);
  if (vehicles.length === 0) return <AppText>Add a vehicle, and its link appears here.</AppText>;
  return vehicles.map((vehicle) => (
    <CopyButton
      key={vehicle.id}
      title={`Copy the link for ${vehicle.name}`}
      text={startLinkFor(vehicle, secret)}
    />
  ));
};

export const VehicleLinksCard = () => (
  <Card>
    <Loaded from={useVehicles()}>
      {(vehicles) => <Links vehicles={vehicles.filter(({ archived }) => !archived)} />}
    </Loaded>
    <AppText variant="secondary">
      A link holds a secret, so that no web page can start a trip. Renew it if someone else has seen it.
    </AppText>
    <ConfirmButton
      title="Renew the secret"
      kind="plain"
      question="Renew the secret?"
      message="The links that you have copied stop starting trips. Paste the new ones into your automations."
      confirmTitle="Renew"
      onConfirm={renewLink}
    />
  </Card>
);
