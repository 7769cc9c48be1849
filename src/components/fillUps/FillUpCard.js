import { useNavigation } from "@react-navigation/native";
import { useFormat } from "../../hooks/useFormat.js";
import { ODD_PRICE, fillUpInBrief, whyNoCorrection } from "../../services/wording/pump.js";
import { AppText } from "../AppText.js";
import { Card } from "../Card.js";
import { FigureRow } from "../FigureRow.js";
import { Icon } from "../Icon.js";
import { InfoRow } from "../InfoRow.js";
import { withUnitsAttached } from "../report/Sentence.js";
import { Touchable } from "../Touchable.js";

/** The reasons that may be the driver's to put right. */
const SUSPECT = ["odometer", "implausible", "disagrees"];

const figuresOf = ({ pumpLPer100, appLPer100, recordedShare }, { consumption, percent }) => [
  { label: "Pump", figure: consumption.number(pumpLPer100) },
  { label: "App", figure: consumption.number(appLPer100) },
  { label: "Recorded", figure: percent(recordedShare) },
];

/** A fill-up, and under it the tank that it ends. */
export const FillUpCard = ({ row }) => {
  const navigation = useNavigation();
  const format = useFormat();
  const { fillUp, tank, hasOddPrice } = row;
  const date = format.date(fillUp.atMs);
  const detail = fillUpInBrief(fillUp, format);
  const note = whyNoCorrection(row);
  return (
    <Card shape="row">
      <Touchable
        aria-label={`Edit the fill-up of ${date}: ${detail}`}
        onPress={() =>
          navigation.navigate("FillUpForm", { vehicleId: fillUp.vehicleId, fillUpId: fillUp.id })
        }
      >
        <InfoRow
          icon={fillUp.full ? "gas-station" : "gas-station-outline"}
          title={date}
          detail={withUnitsAttached(detail)}
        >
          <Icon name="pencil-outline" size={20} tone="secondary" />
        </InfoRow>
      </Touchable>
      {tank ? <FigureRow figures={figuresOf(tank, format)} /> : null}
      {note ? (
        <AppText variant="secondary" tone={SUSPECT.includes(tank?.unused) ? "warning" : undefined}>
          {note}
        </AppText>
      ) : null}
      {hasOddPrice ? (
        <AppText variant="secondary" tone="warning">
          {ODD_PRICE}
        </AppText>
      ) : null}
    </Card>
  );
};
