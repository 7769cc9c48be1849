import { View } from "react-native";
import { SPACE } from "../../constants/theme.js";
import { FUEL_TYPES } from "../../constants/vehicles.js";
import { Icon } from "../Icon.js";
import { InfoRow } from "../InfoRow.js";
import { Touchable } from "../Touchable.js";

export const vehicleRowOf = ({ name, fuelType, adapterId }) => ({
  icon: "car",
  title: name,
  detail: `${FUEL_TYPES[fuelType].label} · ${adapterId ? "Adapter paired" : "No adapter"}`,
});

export const VehicleChoices = ({ vehicles, chosen, onChoose }) => (
  <View role="radiogroup" aria-label="Vehicle" style={{ gap: SPACE.page }}>
    {vehicles.map((vehicle) => (
      <Touchable
        key={vehicle.id}
        role="radio"
        aria-label={vehicle.name}
        aria-checked={vehicle === chosen}
        onPress={() => onChoose(vehicle.id)}
      >
        <InfoRow {...vehicleRowOf(vehicle)}>{vehicle === chosen ? <Icon name="check" /> : null}</InfoRow>
      </Touchable>
    ))}
  </View>
);
