export const readBackgroundLimits = async () => ["browser"];
