import { read } from "../../../test/readLogs.js";
import { remarksOn } from "../wording/imports.js";

const HEADER = "GPS Time,Device Time,Speed (OBD)(km/h)\n";
const monthRead = async (date, more = "") => {
  const { originMs } = await read(`${HEADER}-,${date} 14:41:15.556,50\n${more}`);
  return new Date(originMs).getMonth();
};
const MONTHS = Array.from({ length: 12 }, (_, month) => month);

it.each("el fr de-AT pl cs fi hu bg uk ca pt-BR tr he ar-MA hi th vi ja ko".split(" "))(
  "reads each month of a Torque log from a phone in %s",
  async (language) => {
    const format = new Intl.DateTimeFormat(language, { month: "short", calendar: "gregory" });
    const dates = MONTHS.map((month) => `05-${format.format(new Date(2021, month, 15))}-2021`);
    expect(await Promise.all(dates.map((date) => monthRead(date)))).toEqual(MONTHS);
  },
);

it.each([
  ["28-Mrz-2019", 2],
  ["28-Μάι-2019", 4],
  ["28-ΙΟΥΛ-2019", 6],
  ["28-сен-2019", 8],
  ["28-marraskuuta-2019", 10],
  ["28-de febr.-2019", 1],
  ["28/03/2019", 2],
])("reads %s, as older phones and spreadsheets write it", async (date, month) =>
  expect(await monthRead(date)).toBe(month),
);

it.each([
  ["Oct", 9],
  ["Nov", 10],
])("tells Croatian from Polish by a GPS Time in %s", async (english, month) => {
  const later = `Fri ${english} 05 14:42:00 CST 2021,05-lis-2021 14:42:00.000,50\n`;
  expect(await monthRead("05-lis-2021", later)).toBe(month);
});

describe("a month that is Croatian or Polish, with no GPS Time", () => {
  const readDates = async (dates, name) => {
    const { originMs, drives, notes } = await read(HEADER + dates.map((date) => `-,${date},50\n`).join(""), {
      name,
    });
    return { month: new Date(originMs).getMonth(), lastS: drives[0].at(-1).tS, notes };
  };

  it.each([
    ["the file's name", ["05-lis-2021 14:41:15"], "2021-10-05.csv", 9, 0],
    ["a day that only one of them has", ["31-lis-2021 14:41:15"], "log.csv", 9, 0],
    ["the day before it", ["31-svi-2021 23:59:59", "01-lip-2021 00:00:01"], "log.csv", 4, 2],
  ])("is settled by %s", async (_, dates, name, month, lastS) =>
    expect(await readDates(dates, name)).toEqual({ month, lastS, notes: [] }),
  );

  it("is otherwise said to be a guess", async () => {
    const { month, notes } = await readDates(["05-lis-2021 14:41:15", "09-lis-2021 14:41:15"]);
    expect([month, ...remarksOn({ tripIds: ["a"], notes })]).toEqual([
      10,
      expect.stringContaining('The month "lis" was read as November, and can also mean October.'),
    ]);
  });
});

it("reads a date and time in the digits of another script", async () => {
  const { originMs } = await read(`${HEADER}-,٠٥-مارس-٢٠٢١ ١٤:٤١:١٥.٥٥٦,50\n`);
  expect(originMs).toBe(new Date(2021, 2, 5, 14, 41, 15).getTime());
});

it("refuses a word that is no month", () =>
  expect(monthRead("05-xyz-2021")).rejects.toThrow('Line 2: "05-xyz-2021 14:41:15.556" is no date'));
