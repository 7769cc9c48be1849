import { useMemo, useState } from "react";
import { useFormat } from "../../hooks/useFormat.js";
import { storyOf } from "../../services/wording/storyOf.js";
import { AiReportCard } from "../aiReport/AiReportCard.js";
import { TripSteadyCard } from "../steady/TripSteadyCard.js";
import { BreakdownCard } from "./BreakdownCard.js";
import { ComparisonCard } from "./ComparisonCard.js";
import { ElevationCard } from "./ElevationCard.js";
import { EngineCard } from "./EngineCard.js";
import { HeroCard } from "./HeroCard.js";
import { NextStepCard } from "./NextStepCard.js";
import { RouteCard } from "./RouteCard.js";
import { ScoreCard } from "./ScoreCard.js";
import { Sentence } from "./Sentence.js";
import { StoryCard } from "./StoryCard.js";
import { StretchModal } from "./StretchModal.js";
import { TimelineCard } from "./TimelineCard.js";
import { TripByline } from "./TripByline.js";
import { TripTiles } from "./TripTiles.js";
import { Warnings } from "./Warnings.js";
import { WhyCard } from "./WhyCard.js";

const Captions = ({ findings }) =>
  findings.map(({ kind, text }) => <Sentence key={kind} variant="caption" center text={text} />);

/** The answer, why, and the next step come first. Then the charts, the sentences and the rest. */
export const TripStory = ({ stored }) => {
  const { trip, report, route, explanation } = stored;
  const format = useFormat();
  const story = useMemo(() => storyOf(stored, format), [stored, format]);
  const [[answer], [steps], [nextStep], [score], [timeline]] = [
    story.answer,
    story.steps,
    story.nextStep,
    story.score,
    story.timeline,
  ];
  const limits = (weight) => story.limit.filter((limit) => limit.weight === weight);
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
      <HeroCard trip={trip} explanation={explanation} answer={answer} />
      <TripTiles trip={trip} total={story.total[0]} score={score} />
      <Captions findings={limits("caption")} />
      {steps ? <WhyCard steps={steps} /> : null}
      {nextStep ? <NextStepCard nextStep={nextStep} onStretch={marks.onStretch} /> : null}
      <Warnings findings={[...limits("warning"), ...story.hint]} />
      <TimelineCard finding={timeline} durationS={trip.durationS} {...marks} />
      <BreakdownCard finding={story.phases[0]} />
      <ElevationCard finding={story.hills[0]} elevation={report.elevation} />
      <ComparisonCard finding={story.comparison[0]} />
      <StoryCard findings={[...(story.cause.length ? story.cause : story.total), ...story.aside]} />
      <ScoreCard finding={score} styleCost={story.score[1]} />
      <TripSteadyCard trip={trip} report={report} explanation={explanation} />
      <EngineCard findings={story.engine} />
      {route ? <RouteCard trip={trip} route={route} {...marks} /> : null}
      <AiReportCard trip={trip} />
      <Captions findings={limits("footnote")} />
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
