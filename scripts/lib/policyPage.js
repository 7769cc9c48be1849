import { PRIVACY_POLICY } from "../../src/constants/privacyPolicy.js";

export const POLICY_FILE = "PRIVACY.md";

export const policyPage = ({ title, summary, sections } = PRIVACY_POLICY) => {
  const body = Object.entries(sections).flatMap(([heading, paragraphs]) => [`## ${heading}`, ...paragraphs]);
  return `${[`# ${title}`, summary, ...body].join("\n\n")}\n`;
};
