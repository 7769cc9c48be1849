import { useStored } from "./useStored.js";

const loadVehicles = async (storage) => (await storage.vehicles.list()).filter((vehicle) => !vehicle.demo);

/** The driver's own vehicles, archived ones included. */
export const useVehicles = () => useStored(loadVehicles);
