import { AppText } from "../AppText.js";
import { Card } from "../Card.js";

export const StoryCard = ({ sentences }) => (
  <Card title="In plain words">
    {sentences.map((sentence) => (
      <AppText key={sentence}>{sentence}</AppText>
    ))}
  </Card>
);
