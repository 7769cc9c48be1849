import { useMemo, useState } from "react";
import { DISCLAIMERS } from "../../constants/disclaimers.js";
import { useFormat } from "../../hooks/useFormat.js";
import { fuelRingOf } from "../../services/analysis/findings/fuelRing.js";
import { storyOf } from "../../services/wording/storyOf.js";
import { AiReportCard } from "../aiReport/AiReportCard.js";
import { SensorQuestion } from "../sensor/SensorQuestion.js";
import { TripSteadyCard } from "../steady/TripSteadyCard.js";
import { AskAverageButton } from "../vehicles/AskAverageButton.js";
import { BreakdownCard } from "./BreakdownCard.js";
import { ComparisonCard } from "./ComparisonCard.js";
import { ElevationCard } from "./ElevationCard.js";
import { EngineCards } from "./EngineCards.js";
import { FoldCard } from "./FoldCard.js";
import { HeroCard } from "./HeroCard.js";
import { NextStepCard } from "./NextStepCard.js";
import { Notes } from "./Notes.js";
import { RouteCard } from "./RouteCard.js";
import { ScoreCard } from "./ScoreCard.js";
import { Sentence } from "./Sentence.js";
import { StoryCard } from "./StoryCard.js";
import { StretchModal } from "./StretchModal.js";
import { TimelineCard } from "./TimelineCard.js";
import { TripByline } from "./TripByline.js";
import { TripTiles } from "./TripTiles.js";
import { Warnings } from "./Warnings.js";
import { Why } from "./Why.js";

/** The figure, the answer and the next step come first. Then the charts and the sentences, each with its detail folded. */
export const TripStory = ({ stored }) => {
  const { trip, report, route, explanation, car } = stored;
  const format = useFormat();
  const story = useMemo(() => storyOf(stored, format), [stored, format]);
  const [[answer], [steps], [nextStep], [total], [timeline], [hills], [comparison]] = [
    story.answer,
    story.steps,
    story.nextStep,
    story.total,
    story.timeline,
    story.hills,
    story.comparison,
  ];
  const ring = fuelRingOf(explanation);
  const limits = (weight) => story.limit.filter((limit) => limit.weight === weight);
  const undrawn = [!report.elevation && hills, comparison.whyNot && comparison].filter(Boolean);
  // The number outlives the sheet, which would otherwise empty while it sinks.
  const [sheet, setSheet] = useState({ visible: false, number: 1 });
  const shown = story.stretch[sheet.number - 1];
  const marks = {
    stretches: story.stretch,
    onStretch: ({ number }) => setSheet({ visible: true, number }),
  };

  return (
    <>
      <TripByline trip={trip} />
      <SensorQuestion car={car} />
      <HeroCard
        trip={trip}
        ring={ring}
        answer={answer}
        why={steps || answer.detail ? <Why detail={answer.detail} steps={steps} /> : null}
      />
      {nextStep ? <NextStepCard nextStep={nextStep} onStretch={marks.onStretch} /> : null}
      <Warnings findings={limits("warning")} />
      <AskAverageButton
        vehicleId={trip.vehicleId}
        car={car}
        isHidden={explanation.fuel.showsLitres || car.awaitsTrips || trip.demo || trip.fuelInDoubt}
      />
      <TripTiles
        trip={trip}
        total={{ ...total, rangeL: explanation.fuel.rangeL }}
        score={story.score[0]}
        hasFuelRing={ring !== null}
      />
      {limits("caption").map(({ kind, text }) => (
        <Sentence key={kind} variant="caption" center text={text} />
      ))}
      <TimelineCard finding={timeline} durationS={trip.durationS} {...marks} />
      <BreakdownCard finding={story.phases[0]} />
      {report.elevation ? <ElevationCard finding={hills} elevation={report.elevation} /> : null}
      {comparison.whyNot ? null : <ComparisonCard finding={comparison} />}
      <StoryCard causes={story.cause} total={total} asides={story.aside} />
      <TripSteadyCard trip={trip} explanation={explanation} phases={story.phases[0]} />
      <EngineCards findings={[...story.hint, ...story.engine]} />
      <ScoreCard findings={story.score} />
      {route ? <RouteCard trip={trip} route={route} {...marks} /> : null}
      <FoldCard icon="information-outline" title="About these figures" label="About these figures">
        <Notes findings={[...limits("footnote"), ...undrawn, { text: DISCLAIMERS.estimates }]} />
      </FoldCard>
      <AiReportCard trip={trip} />
      {shown ? (
        <StretchModal
          visible={sheet.visible}
          stretch={shown}
          timeline={timeline.timeline}
          durationS={trip.durationS}
          route={route}
          onClose={() => setSheet({ ...sheet, visible: false })}
        />
      ) : null}
    </>
  );
};
