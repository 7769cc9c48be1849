import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useFormat } from "../../hooks/useFormat.js";
import { basisInWords, sumInWords, yearInRows } from "../../services/wording/sum.js";
import { FigureHeroCard } from "../FigureHeroCard.js";
import { FigureLine, spokenOf } from "../journey/FigureLine.js";
import { MoreLink } from "../report/MoreLink.js";
import { Sentence, withUnitsAttached } from "../report/Sentence.js";
import { AskAverageButton } from "../vehicles/AskAverageButton.js";

const YearDetail = ({ year, vehicleId }) => {
  const navigation = useNavigation();
  const format = useFormat();
  return (
    <>
      {yearInRows(year, format).map((row) => (
        <View key={row.title} accessible role="group" aria-label={spokenOf(row)} style={styles.row}>
          <FigureLine {...row} />
        </View>
      ))}
      <Sentence variant="secondary" text={basisInWords(year, format)} />
      <MoreLink title="Fill-ups" onPress={() => navigation.navigate("FillUps", { vehicleId })} />
    </>
  );
};

/** What the driver's own driving adds, with the rest of the year behind a tap. */
export const SumCard = ({ progress, today }) => {
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const { vehicle, car, year } = progress;
  const { sentence, ...headline } = sumInWords(progress, today, format);
  return (
    <FigureHeroCard name={vehicle.name} {...headline} sentence={withUnitsAttached(sentence)}>
      <AskAverageButton vehicleId={vehicle.id} car={car} isHidden={vehicle.demo} />
      {year ? (
        <View style={styles.link}>
          <MoreLink title="See the year" expanded={open} onPress={() => setOpen(!open)} />
        </View>
      ) : null}
      {year && open ? <YearDetail year={year} vehicleId={vehicle.id} /> : null}
    </FigureHeroCard>
  );
};

const styles = StyleSheet.create({
  link: { alignItems: "center" },
  row: { flexDirection: "row" },
});
