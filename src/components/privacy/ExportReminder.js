import { useNavigation } from "@react-navigation/native";
import { millisecondsInDay } from "date-fns/constants";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useStored } from "../../hooks/useStored.js";
import { setPreferences, usePreferenceStore } from "../../stores/preferenceStore.js";
import { AppText } from "../AppText.js";
import { Button } from "../Button.js";
import { Card } from "../Card.js";

const REMIND_AFTER_MS = 30 * millisecondsInDay;

/** When the oldest trip that is in no export began, if that is long enough ago. */
const loadOverdueMs = async ({ privacy }) => {
  const oldestMs = await privacy.oldestUnexportedMs();
  return oldestMs !== null && Date.now() - oldestMs >= REMIND_AFTER_MS ? oldestMs : null;
};

export const ExportReminder = () => {
  const navigation = useNavigation();
  const format = useFormat();
  const isWanted = usePreferenceStore((preferences) => preferences.remindToExport);
  const { data: sinceMs } = useStored(loadOverdueMs);
  if (!isWanted || !sinceMs) return null;
  return (
    <Card shape="row" style={styles.card}>
      <AppText variant="secondary">
        {`Trips from ${format.date(sinceMs)} on are in no export, so they would be lost with this phone.`}
      </AppText>
      <View style={styles.choices}>
        <Button title="Export" kind="plain" onPress={() => navigation.navigate("Privacy")} />
        <Button
          title="Don't remind me"
          kind="plain"
          onPress={() => setPreferences({ remindToExport: false })}
        />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: SPACE.tiny, marginBottom: SPACE.medium },
  choices: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -SPACE.page },
});
