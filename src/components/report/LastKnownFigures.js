import { shareOfWay } from "../../services/analysis/standing.js";
import { AiReportCard } from "../aiReport/AiReportCard.js";
import { HeroCard } from "./HeroCard.js";
import { RouteCard } from "./RouteCard.js";
import { TripByline } from "./TripByline.js";
import { TripTiles } from "./TripTiles.js";

const BEING_MADE = {
  title: "Updating this report",
  text: "These are its last figures. The rest follows in a moment.",
};
const CANNOT_BE_MADE = {
  title: "This report cannot be made again",
  text: "Its recording is damaged or too short. These are its last figures, and no other trip is compared with it.",
};

/** A complete trip with no current report: what its last analysis left, as measured and before the pump. */
export const LastKnownFigures = ({ stored: { trip, route } }) => (
  <>
    <TripByline trip={trip} />
    <HeroCard trip={trip} answer={trip.cannotRemake ? CANNOT_BE_MADE : BEING_MADE} />
    <TripTiles
      trip={trip}
      total={{
        fuelL: trip.fuelUsedL,
        lPer100: trip.lPer100,
        measuredShare: shareOfWay(trip.fuelShare),
        cost: null,
      }}
      score={{ styleCostL: trip.styleCostL, knowsEngine: trip.mode === "adapter" }}
    />
    {route ? <RouteCard trip={trip} route={route} stretches={[]} /> : null}
    <AiReportCard trip={trip} onlyIfWritten />
  </>
);
