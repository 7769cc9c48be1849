import { AppText } from "../components/AppText.js";
import { Button, IconButton } from "../components/Button.js";
import { CarChangeCard } from "../components/carChanges/CarChangeCard.js";
import { Page } from "../components/Page.js";
import { EmptyState, Loaded } from "../components/StateView.js";
import { useChangeEffects } from "../hooks/useChangeEffects.js";
import { EFFECT_CAVEAT } from "../services/wording/carChanges.js";

export const CarChangesScreen = ({ navigation, route }) => {
  const { vehicleId } = route.params;
  const stored = useChangeEffects(vehicleId);
  const add = () => navigation.navigate("CarChangeForm", { vehicleId });
  return (
    <Page
      back
      title="Changes to the car"
      action={stored.data?.length ? <IconButton icon="plus" label="Mark a change" onPress={add} /> : null}
    >
      <Loaded from={stored}>
        {(effects) =>
          effects.length ? (
            <>
              {effects.map((effect) => <CarChangeCard key={effect.change.id} effect={effect} />).reverse()}
              {effects.some(({ range }) => range) ? (
                <AppText variant="secondary">{EFFECT_CAVEAT}</AppText>
              ) : null}
            </>
          ) : (
            <EmptyState
              icon="car-wrench"
              title="No changes marked"
              message="Mark new tyres, a roof box, a service or another fuel. The app then tells what it did to your fuel, from adapter trips or full tanks before and after."
            >
              <Button title="Mark a change" icon="plus" onPress={add} />
            </EmptyState>
          )
        }
      </Loaded>
    </Page>
  );
};
