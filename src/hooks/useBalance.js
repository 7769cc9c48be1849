import { useCreditStore } from "../stores/creditStore.js";
import { countOf } from "../utils/format.js";

export const useBalance = () => {
  const balance = useCreditStore((credits) => credits.balance);
  const label = balance === null ? "Your credits could not be read" : `${countOf(balance, "credit")} left`;
  return { balance, label };
};
