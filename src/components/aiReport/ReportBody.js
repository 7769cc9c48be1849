import { useState } from "react";
import { DISCLAIMERS } from "../../constants/disclaimers.js";
import { useFormat } from "../../hooks/useFormat.js";
import { currentReportOf, writtenReportOf } from "../../services/aiReport/currentReport.js";
import { TEMPLATE_MODEL } from "../../services/aiReport/localServer.js";
import { SECTION_TITLES } from "../../services/aiReport/reply.js";
import { AppText } from "../AppText.js";
import { Callout } from "../Callout.js";
import { SegmentedControl } from "../SegmentedControl.js";
import { ReportSectionCard } from "./ReportSectionCard.js";

const VIEWS = [
  { value: "current", label: "Up to date" },
  { value: "written", label: "As written" },
];

const Byline = ({ model, isReworded, isCurrent }) => {
  if (!isCurrent) {
    return (
      <Callout
        tone="warning"
        title="These figures may be out of date"
        message={`This is the report as ${model} worded it. Where an amount, a ranking or a hint differs from the Trip Report, trust the Trip Report.`}
      />
    );
  }
  if (!isReworded) {
    return (
      <Callout
        title="Brought up to date"
        message="This trip has been worked out again since its AI Report was written, so these are the Trip Report's figures and words."
      />
    );
  }
  return model === TEMPLATE_MODEL ? (
    <Callout title="Not written by a model" message="The local server worded these figures from templates." />
  ) : (
    <AppText variant="secondary">
      Figures computed from every second, kept in step with the Trip Report, and worded by {model}.
    </AppText>
  );
};

/** `tripReport` is the trip's loaded report. An AI Report whose words no longer fit it can still be read as written. */
export const ReportBody = ({ report: { sections, model }, tripReport }) => {
  const format = useFormat();
  const [view, setView] = useState("current");
  const current = tripReport.report && currentReportOf(sections, tripReport, format);
  const isReworded = Object.values(current?.sections ?? {}).some((items) =>
    items.some((item) => item.isReworded),
  );
  const isCurrent = Boolean(current) && (isReworded || view === "current");
  const shown = isCurrent ? current : writtenReportOf(sections, format);
  return (
    <>
      {current && !isReworded ? (
        <SegmentedControl label="Version" options={VIEWS} value={view} onChange={setView} />
      ) : null}
      <Byline model={model} isReworded={isReworded} isCurrent={isCurrent} />
      {Object.entries(SECTION_TITLES).map(([section, title]) => (
        <ReportSectionCard key={section} section={section} title={title} items={shown.sections[section]} />
      ))}
      {shown.limits.length ? (
        <ReportSectionCard section="limits" title="About these figures" items={shown.limits} />
      ) : null}
      <AppText variant="caption" center>
        {DISCLAIMERS.ai} {DISCLAIMERS.estimates}
      </AppText>
    </>
  );
};
