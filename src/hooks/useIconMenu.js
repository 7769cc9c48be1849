import { useEffect } from "react";
import { hasRecordLink } from "../services/device/recordLink.js";
import { log } from "../services/runtime/log.js";
import { offerIconMenu } from "../services/runtime/startLink.js";
import { usePreferenceStore } from "../stores/preferenceStore.js";

/** The icon's menu offers a start only to a driver who has been through onboarding, with its safety notice. */
export const useIconMenu = () => {
  const onboarded = usePreferenceStore((preferences) => preferences.onboarded);
  useEffect(() => {
    if (hasRecordLink) offerIconMenu(onboarded).catch((error) => log.error("The icon has no menu", error));
  }, [onboarded]);
};
