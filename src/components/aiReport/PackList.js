import { countOf } from "../../utils/format.js";
import { Button } from "../Button.js";
import { Callout } from "../Callout.js";
import { RowCard } from "../InfoRow.js";
import { LoadingState } from "../StateView.js";
import { ProblemCallout } from "./ProblemCallout.js";

export const PackList = ({ packs: { data, error, retry }, disabled, onBuy }) => {
  if (!data && !error) return <LoadingState label="Loading prices" />;
  if (!data?.length) {
    return (
      <>
        {error ? (
          <ProblemCallout error={error} />
        ) : (
          <Callout message="The store has no packs on sale just now." />
        )}
        <Button title="Try again" onPress={retry} />
      </>
    );
  }
  return data.map((pack) => {
    const name = countOf(pack.credits, "AI Report");
    return (
      <RowCard key={pack.id} icon="creation" title={name} detail={pack.price}>
        <Button
          title="Buy"
          aria-label={`Buy ${name}, ${pack.price}`}
          disabled={disabled}
          onPress={() => onBuy(pack)}
        />
      </RowCard>
    );
  });
};
