import { useNavigation } from "@react-navigation/native";
import { RowCard } from "../InfoRow.js";
import { useLastBackup } from "./useLastBackup.js";

export const BackupRow = () => {
  const navigation = useNavigation();
  const lastBackup = useLastBackup();
  return (
    <RowCard
      icon="folder-lock-outline"
      title="Backup and import"
      detail={lastBackup}
      aria-label="Backup and import"
      accessibilityHint={lastBackup}
      onPress={() => navigation.navigate("Backup")}
    />
  );
};
