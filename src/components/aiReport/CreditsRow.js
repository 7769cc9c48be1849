import { useNavigation } from "@react-navigation/native";
import { useBalance } from "../../hooks/useBalance.js";
import { RowCard } from "../InfoRow.js";

export const CreditsRow = () => {
  const navigation = useNavigation();
  const { label } = useBalance();
  return (
    <RowCard
      icon="creation"
      title="AI Report credits"
      detail={label}
      aria-label={`AI Report credits: ${label}`}
      onPress={() => navigation.navigate("Store")}
    />
  );
};
