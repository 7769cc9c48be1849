import { useNavigation } from "@react-navigation/native";
import { useFormat } from "../../hooks/useFormat.js";
import { effectInWords } from "../../services/wording/carChanges.js";
import { AppText } from "../AppText.js";
import { Card } from "../Card.js";
import { Icon } from "../Icon.js";
import { InfoRow } from "../InfoRow.js";
import { Touchable } from "../Touchable.js";
import { lookOf } from "./effectLook.js";

/** A marked change, and under it what it did. */
export const CarChangeCard = ({ effect }) => {
  const navigation = useNavigation();
  const format = useFormat();
  const { change } = effect;
  const when = `${format.date(change.atMs)}, ${format.time(change.atMs)}`;
  return (
    <Card shape="row">
      <Touchable
        aria-label={`Edit ${change.name}, ${when}`}
        onPress={() => navigation.navigate("CarChangeForm", { change })}
      >
        <InfoRow {...lookOf(effect)} title={change.name} detail={when}>
          <Icon name="pencil-outline" size={20} tone="secondary" />
        </InfoRow>
      </Touchable>
      <AppText>{effectInWords(effect)}</AppText>
    </Card>
  );
};
