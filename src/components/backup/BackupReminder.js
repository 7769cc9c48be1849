import { useNavigation } from "@react-navigation/native";
import { millisecondsInDay } from "date-fns/constants";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useStored } from "../../hooks/useStored.js";
import { canSaveBackups, saveBackup } from "../../services/runtime/backups.js";
import { setPreferences, usePreferenceStore } from "../../stores/preferenceStore.js";
import { AppText } from "../AppText.js";
import { Button } from "../Button.js";
import { Card } from "../Card.js";

const REMIND_AFTER_MS = 30 * millisecondsInDay;

/** When the oldest trip that is in no backup began, if that is long enough ago. */
const loadOverdueMs = async ({ privacy }) => {
  const oldestMs = await privacy.oldestUnexportedMs();
  return oldestMs !== null && Date.now() - oldestMs >= REMIND_AFTER_MS ? oldestMs : null;
};

export const BackupReminder = () => {
  const navigation = useNavigation();
  const format = useFormat();
  const { remindToExport, hasKeptKey } = usePreferenceStore();
  const { data: sinceMs } = useStored(loadOverdueMs);
  if (!canSaveBackups || !remindToExport || !sinceMs) return null;
  const save = () => {
    navigation.navigate("Backup");
    if (hasKeptKey) saveBackup();
  };
  return (
    <Card shape="row" style={styles.card}>
      <AppText variant="secondary">
        {`Trips from ${format.date(sinceMs)} on are in no backup, so they would be lost with this phone.`}
      </AppText>
      <View style={styles.choices}>
        <Button title="Save a backup" kind="plain" onPress={save} />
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
