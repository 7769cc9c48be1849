import { createNodeDriver } from "../scripts/lib/nodeStorage.js";

/** Writes the same bytes, but never waits for the disk, which is most of the time of a test that erases or repairs. */
export const createQuickDriver = (file) => {
  const driver = createNodeDriver(file);
  const open = async () => {
    const db = await driver.open();
    const execAsync = (sql) => db.execAsync(sql.replace("synchronous = NORMAL", "synchronous = OFF"));
    return { ...db, execAsync };
  };
  return { ...driver, open };
};
