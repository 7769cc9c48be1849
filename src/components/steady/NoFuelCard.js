import { useNavigation } from "@react-navigation/native";
import { NO_FUEL_REASONS } from "../../services/wording/steady.js";
import { Button } from "../Button.js";
import { Card } from "../Card.js";
import { InfoRow } from "../InfoRow.js";

/** The one thing that the driver can do about missing fuel figures, if there is one. */
const remedyFor = ({ missingFuel, vehicle }) => {
  if (missingFuel === "phone" && !vehicle.adapterId && !vehicle.demo)
    return ["Pair adapter", "AdapterPairing"];
  if (missingFuel === "needsDisplacement" && !vehicle.displacementL)
    return ["Add engine size", "VehicleForm"];
  return null;
};

/** Why a car has no measured speed, and so no best one. */
export const NoFuelCard = ({ missingFuel, vehicle }) => {
  const navigation = useNavigation();
  const [title, screen] = remedyFor({ missingFuel, vehicle }) ?? [];
  const isReady = !title && (missingFuel === "phone" || missingFuel === "needsDisplacement");
  const reason = isReady ? "Record a trip with the adapter connected." : NO_FUEL_REASONS[missingFuel];
  return (
    <Card>
      <InfoRow icon="speedometer" tone="secondary" title="No best speed yet" detail={reason} />
      {title ? (
        <Button
          title={title}
          kind="plain"
          onPress={() => navigation.navigate(screen, { vehicleId: vehicle.id })}
        />
      ) : null}
    </Card>
  );
};
