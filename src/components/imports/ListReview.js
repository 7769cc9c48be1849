import { useCallback, useMemo, useState } from "react";
import { useAction } from "../../hooks/useAction.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useStored } from "../../hooks/useStored.js";
import { systemClock } from "../../services/device/clock.js";
import { previewList, saveList } from "../../services/recording/importFillUps.js";
import { storage } from "../../services/runtime/storage.js";
import { foundInWords, readingInWords, remarksByReason } from "../../services/wording/fillUpLists.js";
import { announce } from "../../stores/noticeStore.js";
import { countOf } from "../../utils/format.js";
import { AppText } from "../AppText.js";
import { Button } from "../Button.js";
import { ErrorCallout } from "../Callout.js";
import { Card } from "../Card.js";
import { FigureHeroCard } from "../FigureHeroCard.js";
import { InfoRow } from "../InfoRow.js";
import { Loaded } from "../StateView.js";
import { ListQuestionCard } from "./ListQuestionCard.js";

const RowsCard = ({ title, remarks }) => {
  const format = useFormat();
  return remarks.length ? (
    <Card title={title}>
      {remarksByReason(remarks, format).map(({ rows, reason }) => (
        <InfoRow key={reason} title={rows} detail={reason} />
      ))}
    </Card>
  ) : null;
};

const Understood = ({ preview, vehicle, onDone }) => {
  const format = useFormat();
  const { fillUps, newCount, lPer100, skipped, unpriced } = preview;
  const save = useAction(async () => {
    announce(`Added ${countOf(await saveList(storage, vehicle.id, fillUps, systemClock.now()), "fill-up")}`);
    onDone({ isSaved: true });
  });
  return (
    <>
      <FigureHeroCard
        name={vehicle.name}
        figure={lPer100 && format.consumption.number(lPer100)}
        unit={`${format.consumption.unit} on average`}
        sentence={foundInWords(preview, format)}
      >
        {fillUps.length ? (
          <AppText variant="secondary" center>
            {readingInWords(preview, format)}
          </AppText>
        ) : null}
      </FigureHeroCard>
      <RowsCard title="Skipped" remarks={skipped} />
      <RowsCard title="Kept without a cost" remarks={unpriced} />
      <ErrorCallout title="No fill-up was added" error={save.error} />
      {newCount ? (
        <Button title={`Add ${countOf(newCount, "fill-up")}`} busy={save.busy} onPress={save.run} />
      ) : null}
    </>
  );
};

const Review = ({ list, vehicle, here, onDone }) => {
  const format = useFormat();
  const [answers, setAnswers] = useState({});
  const preview = useMemo(
    () => previewList(list, { vehicle, here, format, answers, nowMs: systemClock.now() }),
    [list, vehicle, here, format, answers],
  );
  // A later question can rest on an earlier answer.
  const openIndex = preview.questions.findIndex(({ answer }) => answer === null);
  const isSettled = openIndex < 0;
  return (
    <>
      {preview.questions.slice(0, isSettled ? undefined : openIndex + 1).map((question) => (
        <ListQuestionCard
          key={question.kind}
          question={question}
          onAnswer={(answer) => setAnswers({ ...answers, [question.kind]: answer })}
        />
      ))}
      {isSettled ? <Understood preview={preview} vehicle={vehicle} onDone={onDone} /> : null}
      <Button
        title={isSettled && !preview.newCount ? "Done" : "Cancel"}
        kind="plain"
        onPress={() => onDone({ isSaved: false })}
      />
    </>
  );
};

/** A list of fill-ups before it is saved: what its file leaves open, and then what was understood. */
export const ListReview = ({ name, vehicle, ...props }) => {
  const here = useStored(useCallback(({ fillUps }) => fillUps.ofVehicle(vehicle.id), [vehicle.id]));
  return (
    <>
      <AppText variant="secondary">{`Fill-ups in ${name}`}</AppText>
      <Loaded from={here}>{(fillUps) => <Review {...props} vehicle={vehicle} here={fillUps} />}</Loaded>
    </>
  );
};
