import { useNavigation } from "@react-navigation/native";
import { importFromFile } from "../../services/runtime/transfer.js";
import { Button } from "../Button.js";

/** Opens the file picker, over the screen that shows the import and asks for its key. */
export const ImportBackupButton = (props) => {
  const navigation = useNavigation();
  const start = () => {
    navigation.navigate("Backup");
    importFromFile();
  };
  return <Button title="Import a backup" kind="plain" onPress={start} {...props} />;
};
