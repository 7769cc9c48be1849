import { useNavigation } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { SPACE } from "../../constants/theme.js";
import { useStored } from "../../hooks/useStored.js";
import { areFuelsAtOdds, contradicts } from "../../utils/fuelWord.js";
import { Button } from "../Button.js";
import { FuelQuestion } from "./FuelQuestion.js";
import { MoveTripModal, useOtherVehicles } from "./MoveTripModal.js";

const Question = ({ trip }) => {
  const { vehicleId, fuelType } = trip;
  const navigation = useNavigation();
  const { data: vehicle } = useStored(useCallback((storage) => storage.vehicles.get(vehicleId), [vehicleId]));
  const fitting = useOtherVehicles(trip).filter((other) => !areFuelsAtOdds(fuelType, other.fuelType));
  const [isMoving, setMoving] = useState(false);
  const otherCar = fitting.length
    ? { title: "It was another car", onPress: () => setMoving(true) }
    : { title: "Add it as another car", onPress: () => navigation.navigate("VehicleForm", { fuelType }) };
  return (
    <>
      {vehicle ? (
        <FuelQuestion
          vehicle={vehicle}
          said={trip.fuelInDoubt && contradicts(fuelType, vehicle) ? fuelType : null}
          style={{ marginBottom: SPACE.small }}
          note="Until you answer, this trip goes by the car's word and changes no other figure."
        >
          {trip.demo ? null : <Button kind="plain" {...otherCar} />}
        </FuelQuestion>
      ) : null}
      <MoveTripModal trip={trip} vehicles={fitting} visible={isMoving} onClose={() => setMoving(false)} />
    </>
  );
};

/** For the report of a trip whose fuel is in doubt. Any other trip's shows nothing, and reads nothing. */
export const TripFuelQuestion = ({ trip }) => {
  // Its sheets outlive the doubt while they close.
  const [wasAsked, setAsked] = useState(false);
  if (trip.fuelInDoubt && !wasAsked) setAsked(true);
  return wasAsked ? <Question trip={trip} /> : null;
};
