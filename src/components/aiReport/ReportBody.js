import { DISCLAIMERS } from "../../constants/disclaimers.js";
import { TEMPLATE_MODEL } from "../../services/aiReport/localServer.js";
import { SECTION_TITLES } from "../../services/aiReport/reply.js";
import { AppText } from "../AppText.js";
import { Callout } from "../Callout.js";
import { ReportSectionCard } from "./ReportSectionCard.js";

export const ReportBody = ({ report: { sections, model } }) => (
  <>
    {model === TEMPLATE_MODEL ? (
      <Callout
        title="Not written by a model"
        message="The local server worded these figures from templates."
      />
    ) : (
      <AppText variant="secondary">Figures computed from every second, and worded by {model}.</AppText>
    )}
    {Object.keys(SECTION_TITLES).map((section) => (
      <ReportSectionCard key={section} section={section} items={sections[section]} />
    ))}
    <AppText variant="caption" center>
      {DISCLAIMERS.ai} {DISCLAIMERS.estimates}
    </AppText>
  </>
);
