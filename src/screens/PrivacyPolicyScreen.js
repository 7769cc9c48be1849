import { AppText } from "../components/AppText.js";
import { Card } from "../components/Card.js";
import { Page } from "../components/Page.js";
import { PRIVACY_POLICY } from "../constants/privacyPolicy.js";

export const PrivacyPolicyScreen = () => (
  <Page title={PRIVACY_POLICY.title} back>
    <AppText>{PRIVACY_POLICY.summary}</AppText>
    {Object.entries(PRIVACY_POLICY.sections).map(([heading, paragraphs]) => (
      // Focusable, so that a keyboard can scroll a page that holds only text.
      <Card key={heading} title={heading} tabIndex={0}>
        {paragraphs.map((paragraph) => (
          <AppText key={paragraph}>{paragraph}</AppText>
        ))}
      </Card>
    ))}
  </Page>
);
