import { useNavigation } from "@react-navigation/native";
import { useFormat } from "../../hooks/useFormat.js";
import { fillUpInBrief, notesOn } from "../../services/wording/pump.js";
import { AppText } from "../AppText.js";
import { Card } from "../Card.js";
import { FigureRow } from "../FigureRow.js";
import { Icon } from "../Icon.js";
import { InfoRow } from "../InfoRow.js";
import { withUnitsAttached } from "../report/Sentence.js";
import { Touchable } from "../Touchable.js";

const figuresOf = ({ pumpLPer100, appLPer100, recordedShare }, { consumption, percent }) => [
  { label: "Pump", figure: consumption.number(pumpLPer100) },
  { label: "App", figure: consumption.number(appLPer100) },
  { label: "Recorded", figure: percent(recordedShare) },
];

/** A fill-up, and under it the tank that it ends. */
export const FillUpCard = ({ row }) => {
  const navigation = useNavigation();
  const format = useFormat();
  const { fillUp, tank } = row;
  const date = format.date(fillUp.atMs);
  const detail = fillUpInBrief(fillUp, format);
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
      {tank?.km ? <FigureRow figures={figuresOf(tank, format)} /> : null}
      {notesOn(row).map(({ text, isWarning }) => (
        <AppText key={text} variant="secondary" tone={isWarning ? "warning" : undefined}>
          {text}
        </AppText>
      ))}
    </Card>
  );
};
