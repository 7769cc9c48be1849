import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme.js";
import { titleOf } from "../../constants/tripTitles.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useIsCramped } from "../../hooks/useIsCramped.js";
import { AppText } from "../AppText.js";
import { Card } from "../Card.js";
import { RowBadge } from "../Icon.js";
import { OriginTag } from "./OriginTag.js";
import { TrendBadge, trendOf } from "./TrendBadge.js";
import { UNFINISHED, leadFigureOf, originOf, whenOf } from "./tripWords.js";

const MODE_ICONS = { adapter: "gas-station", phone: "cellphone" };

const TripRow = ({ trip, showVehicle, onOpen }) => {
  const format = useFormat();
  const cramped = useIsCramped();
  const unfinished = UNFINISHED[trip.state];
  const lead = unfinished ? null : leadFigureOf(trip, trip.explanation, format);
  const usual = lead && trip.explanation?.usual;
  const trend = usual && trendOf(usual, lead, format);
  const way = usual?.way?.isOther ? "Another way" : null;
  const when = whenOf(trip, format);
  const vehicle = showVehicle ? trip.vehicleName : null;
  const detail = unfinished
    ? [unfinished.title]
    : [format.distance(trip.distanceKm), format.duration(trip.durationS)];
  const spoken = [titleOf(trip), originOf(trip), when, vehicle, ...detail, way, lead?.spoken, trend?.spoken];

  return (
    <Card
      shape="row"
      aria-label={spoken.filter(Boolean).join(". ")}
      onPress={() => onOpen(trip)}
      style={[styles.card, !cramped && styles.row]}
    >
      <RowBadge name={unfinished?.icon ?? MODE_ICONS[trip.mode]} tone={unfinished?.tone} />
      <View style={cramped ? undefined : styles.words}>
        <View style={styles.heading}>
          <AppText variant="strong" numberOfLines={2}>
            {titleOf(trip)}
          </AppText>
          <OriginTag trip={trip} />
        </View>
        <AppText variant="secondary">{when}</AppText>
        <AppText variant="secondary" tone={unfinished?.tone} numberOfLines={2}>
          {[...detail, vehicle].filter(Boolean).join(" · ")}
        </AppText>
      </View>
      {lead ? (
        <View style={cramped ? styles.heading : styles.figure}>
          <AppText variant="figure" tone={lead.isPartial ? "secondary" : undefined}>
            {lead.figure}
          </AppText>
          <AppText variant="caption">{lead.isEstimate ? `${lead.unit}, est.` : lead.unit}</AppText>
          {trend ? <TrendBadge trend={trend} /> : null}
          {way ? <AppText variant="caption">{way}</AppText> : null}
          {lead.isPartial ? (
            <AppText variant="caption" tone="warning">
              Partial
            </AppText>
          ) : null}
        </View>
      ) : null}
    </Card>
  );
};

export const TripCard = memo(TripRow);

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.medium },
  row: { flexDirection: "row", alignItems: "center" },
  words: { flex: 1, gap: 1 },
  heading: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 6 },
  figure: { alignItems: "flex-end", gap: 1, maxWidth: "35%" },
});
