import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useIsCramped } from "../../hooks/useIsCramped.js";
import { useStored } from "../../hooks/useStored.js";
import { AppText } from "../AppText.js";
import { Card } from "../Card.js";
import { Loaded } from "../StateView.js";
import { sizeOf } from "./sizeOf.js";

const loadSummary = (storage) => storage.privacy.summary();

const figuresOf = (summary, format) => ({
  Trips: summary.trips,
  Routes: summary.routes,
  Vehicles: summary.vehicles,
  "AI Reports": summary.aiReports,
  "Fill-ups": summary.fillUps,
  "Changes to cars": summary.carChanges,
  "Typed fuel prices": summary.prices,
  "Typed averages": summary.averages,
  Driving: summary.durationS ? format.duration(summary.durationS) : "None",
  "Space used": sizeOf(summary.bytes),
});

export const DataSummaryCard = () => {
  const format = useFormat();
  const width = useIsCramped() ? "100%" : "50%";
  return (
    <Card title="Stored on this phone">
      <Loaded from={useStored(loadSummary)}>
        {(summary) => (
          <View style={styles.grid}>
            {Object.entries(figuresOf(summary, format)).map(([label, figure]) => (
              <View
                key={label}
                accessible
                role="group"
                aria-label={`${label}: ${figure}`}
                style={[styles.cell, { width }]}
              >
                <AppText variant="figure">{figure}</AppText>
                <AppText variant="secondary">{label}</AppText>
              </View>
            ))}
          </View>
        )}
      </Loaded>
    </Card>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACE.medium },
  cell: { paddingRight: SPACE.small },
});
