import { PackList } from "../components/aiReport/PackList.js";
import { ProblemCallout } from "../components/aiReport/ProblemCallout.js";
import { AppText } from "../components/AppText.js";
import { Button } from "../components/Button.js";
import { Callout } from "../components/Callout.js";
import { Card } from "../components/Card.js";
import { Page } from "../components/Page.js";
import { SPACE } from "../constants/theme.js";
import { useBalance } from "../hooks/useBalance.js";
import { useShop } from "../hooks/useShop.js";

export const StoreScreen = () => {
  const { balance, label } = useBalance();
  const { packs, busy, error, buy, restore } = useShop();
  return (
    <Page title="Store" back>
      <Card shape="hero" accessible role="group" aria-label={label} style={{ padding: SPACE.hero, gap: 0 }}>
        <AppText variant="hero" center>
          {balance ?? "–"}
        </AppText>
        <AppText tone="secondary" center>
          {balance === null ? label : "AI Report credits"}
        </AppText>
      </Card>
      <Callout
        title="Credits stay on this phone"
        message="There is no account, so unspent credits cannot move to a new phone or survive reinstalling on Android. Delete My Data keeps them."
      />
      <PackList packs={packs} disabled={busy} onBuy={buy} />
      {packs.error ? null : (
        <>
          <ProblemCallout error={error} />
          <Button title="Restore purchases" kind="secondary" disabled={busy} onPress={restore} />
        </>
      )}
      <AppText variant="caption" center>
        One-time purchases, with no subscription. Credits never expire.
      </AppText>
    </Page>
  );
};
