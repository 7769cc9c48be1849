import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme.js";
import { canSaveBackups, saveOrShare } from "../../services/runtime/backups.js";
import { usePreferenceStore } from "../../stores/preferenceStore.js";
import { AppText } from "../AppText.js";
import { Button } from "../Button.js";
import { Card } from "../Card.js";
import { IconBadge } from "../Icon.js";
import { TransferStatus } from "../privacy/TransferStatus.js";
import { ImportBackupButton } from "./ImportBackupButton.js";
import { KeyGate } from "./KeyGate.js";
import { useLastBackup } from "./useLastBackup.js";

const SAVE = canSaveBackups ? "Save a backup" : "Download a locked file";

const sentenceOf = ({ backupFolder }) => {
  if (!canSaveBackups)
    return "This browser cannot check a download, so see for yourself that the file is saved.";
  return backupFolder?.name
    ? `It was saved in “${backupFolder.name}”.`
    : "A locked file, in a folder that you pick, saves your trips from a lost phone.";
};

export const BackupCard = () => (
  <Card shape="hero" style={styles.hero}>
    <View style={styles.words}>
      <IconBadge name="folder-lock-outline" size={72} />
      <AppText variant="section" center>
        {useLastBackup()}
      </AppText>
      <AppText tone="secondary" center>
        {usePreferenceStore(sentenceOf)}
      </AppText>
    </View>
    <TransferStatus>
      <KeyGate>
        {(withKey) => (
          <Button title={SAVE} icon="content-save-outline" onPress={() => withKey(saveOrShare)} />
        )}
      </KeyGate>
      <ImportBackupButton icon="import" kind="secondary" />
    </TransferStatus>
  </Card>
);

const styles = StyleSheet.create({
  hero: { padding: SPACE.hero },
  words: { alignItems: "center", gap: SPACE.medium, marginBottom: SPACE.tiny },
});
