import { useCallback, useState } from "react";
import { useStored } from "../../hooks/useStored.js";
import { loadFillUps } from "../../services/trips/loadFillUps.js";
import { Button } from "../Button.js";
import { Loaded } from "../StateView.js";
import { FillUpCard } from "./FillUpCard.js";

const LaterPage = ({ vehicleId, page }) => {
  const stored = useStored(
    useCallback((storage) => loadFillUps(storage, vehicleId, page), [vehicleId, page]),
  );
  return (
    <Loaded from={stored}>{(data) => <FillUpPage {...data} vehicleId={vehicleId} page={page} />}</Loaded>
  );
};

/** The `rows` of one page from `loadFillUps`, and the next page on request. */
export const FillUpPage = ({ rows, hasOlder, vehicleId, page = 0 }) => {
  const [showsOlder, setShowsOlder] = useState(false);
  const older = showsOlder ? (
    <LaterPage vehicleId={vehicleId} page={page + 1} />
  ) : (
    <Button title="Show older fill-ups" kind="secondary" onPress={() => setShowsOlder(true)} />
  );
  return (
    <>
      {rows.map((row) => (
        <FillUpCard key={row.fillUp.id} row={row} />
      ))}
      {hasOlder ? older : null}
    </>
  );
};
