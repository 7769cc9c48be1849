import { useNavigation } from "@react-navigation/native";
import { RowCard } from "../InfoRow.js";

export const PolicyRow = () => {
  const navigation = useNavigation();
  return (
    <RowCard
      icon="file-document-outline"
      title="Privacy policy"
      aria-label="Privacy policy"
      onPress={() => navigation.navigate("PrivacyPolicy")}
    />
  );
};
