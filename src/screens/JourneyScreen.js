import { useState } from "react";
import { View } from "react-native";
import { IconButton } from "../components/Button.js";
import { Callout } from "../components/Callout.js";
import { FigureHeroCard } from "../components/FigureHeroCard.js";
import { FastPartRow } from "../components/journey/FastPartRow.js";
import { JourneyTripsCard } from "../components/journey/JourneyTripsCard.js";
import { useJourney } from "../components/journey/useJourney.js";
import { WaysCard } from "../components/journey/WaysCard.js";
import { NameModal } from "../components/NameModal.js";
import { Page } from "../components/Page.js";
import { FoldCard } from "../components/report/FoldCard.js";
import { MoreLink } from "../components/report/MoreLink.js";
import { Sentence, withUnitsAttached } from "../components/report/Sentence.js";
import { GoneState, Loaded } from "../components/StateView.js";
import { useFormat } from "../hooks/useFormat.js";
import { storage } from "../services/runtime/storage.js";
import { journeyAnswer, journeyTitle, methodInWords } from "../services/wording/journey.js";

const METHOD = "How this is worked out";
const NAME_IT = "Name this journey";

const Journey = ({ loaded, tripId, onName }) => {
  const format = useFormat();
  const { figure, caption, text, detail } = journeyAnswer(loaded, format);
  return (
    <>
      <FigureHeroCard
        name={loaded.vehicle.name}
        figure={figure}
        unit={caption}
        sentence={withUnitsAttached(text)}
      >
        {detail ? <Sentence variant="secondary" center text={detail} /> : null}
        {loaded.journey.name ? null : (
          <View style={{ alignItems: "center" }}>
            <MoreLink title={NAME_IT} onPress={onName} />
          </View>
        )}
      </FigureHeroCard>
      {loaded.isWaiting && loaded.usual ? (
        <Callout message="Some reports are being brought up to date, so these figures may still change." />
      ) : null}
      {loaded.fastPart ? <FastPartRow loaded={loaded} /> : null}
      {loaded.trips.length ? <JourneyTripsCard key={tripId} loaded={loaded} tripId={tripId} /> : null}
      {loaded.ways.length ? <WaysCard loaded={loaded} /> : null}
      <FoldCard icon="help-circle-outline" title={METHOD} label={METHOD}>
        {methodInWords(loaded).map((paragraph) => (
          <Sentence key={paragraph} variant="secondary" text={paragraph} />
        ))}
      </FoldCard>
    </>
  );
};

/** `tripId` is the trip from whose report it was opened. */
export const JourneyScreen = ({ navigation, route: { params } }) => {
  const format = useFormat();
  const stored = useJourney(params.journeyId);
  const [naming, setNaming] = useState(false);
  const loaded = stored.data;
  const onName = () => setNaming(true);
  return (
    <Page
      back
      title={loaded ? journeyTitle(loaded, format) : "Journey"}
      action={loaded && <IconButton icon="pencil-outline" label="Rename journey" onPress={onName} />}
    >
      <Loaded from={stored}>
        {() =>
          loaded ? (
            <Journey loaded={loaded} tripId={params.tripId} onName={onName} />
          ) : (
            <GoneState
              title="This journey is no longer here"
              message="Its trips were deleted, moved or taken out."
              onBack={() => navigation.goBack()}
            />
          )
        }
      </Loaded>
      {loaded ? (
        <NameModal
          visible={naming}
          title={NAME_IT}
          label="Journey name"
          placeholder="To work"
          name={loaded.journey.name}
          unnamed={journeyTitle({ ...loaded, journey: { name: null } }, format)}
          onSave={(name) => storage.journeys.rename(loaded.journey.id, name)}
          onClose={() => setNaming(false)}
        />
      ) : null}
    </Page>
  );
};
