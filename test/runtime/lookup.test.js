import { lookUpCodes } from "@features/scan/services/lookup";
import { setUpServer } from "./support/setUpServer";
import { createSimulatedPhone } from "./support/simulatedPhone";

const UNUSUAL_LOT_CODES = [
  "#7",
  "A+B",
  "50%",
  "R&D=1",
  "Lot 7 b",
  "10234",
  "234",
  "0109521234000013",
];

const context = setUpServer();
let phone;

const lookUpRecords = async (...codes) => {
  const matches = await lookUpCodes(phone.runtime.apiClient, codes);
  return matches.map(({ kind, record, warning }) => ({
    [kind]: record.code ?? record.sku,
    warning,
  }));
};

beforeAll(async () => {
  phone = await createSimulatedPhone(context.server.url, "packaging");
  await context.server.runSql(
    "INSERT INTO lots (code, item_id) SELECT unnest($1::text[]), id FROM items WHERE sku = 'PILS-330'",
    [UNUSUAL_LOT_CODES],
  );
  await context.server.runSql(
    "UPDATE items SET barcode = '0012345678905' WHERE sku = 'MALT-MUN'",
  );
});

test.each([
  ["036000291452", "MALT-PILS"],
  ["0036000291452", "MALT-PILS"],
  ["012345678905", "MALT-MUN"],
  ["0012345678905", "MALT-MUN"],
  ["9 521234 000174", "PILS-330"],
  ["pils-330", "PILS-330"],
])("%j finds product %s", async (code, expectedSku) => {
  expect(await lookUpRecords(code)).toEqual([{ item: expectedSku }]);
});

test.each([
  " l2612-04 ",
  "010952123400017410L2612-04",
  "]C1010952123400017410L2612-04",
  "]d2010952123400017410L2612-04",
  "\x1d010952123400017410L2612-04",
  "(01)09521234000174(10)L2612-04",
  "https://brew.example/01/09521234000174/10/L2612-04",
])("%j finds lot L2612-04", async (code) => {
  expect(await lookUpRecords(code)).toEqual([{ lot: "L2612-04" }]);
});

test.each(["27/01", ...UNUSUAL_LOT_CODES])(
  "the plain lot code %j matches exactly",
  async (code) => {
    expect(await lookUpRecords(code)).toEqual([{ lot: code }]);
  },
);

test("a case code with a lot of the bottle inside finds that lot", async () => {
  expect(await lookUpRecords("(01)19521234000171(10)L2612-04")).toEqual([
    { lot: "L2612-04" },
  ]);
});

test("a GRAI finds its keg", async () => {
  expect(await lookUpRecords("(8003)09521234500018K-0042")).toEqual([
    { keg: "K-0042" },
  ]);
});

test("a lot of another product is reported and not opened", async () => {
  expect(await lookUpRecords("(01)09521234000013(10)L2612-04")).toEqual([
    {
      item: "STOUT-330",
      warning: expect.stringContaining("belongs to Pils 330 ml"),
    },
  ]);
});

test("a known lot with an unknown GTIN has a warning", async () => {
  expect(await lookUpRecords("(01)19521234000249(10)L2612-04")).toEqual([
    { lot: "L2612-04", warning: expect.stringContaining("not on record") },
  ]);
});

test("a bottle's serial that equals a keg's code does not find the keg", async () => {
  expect(await lookUpRecords("(01)09521234000174(21)K-0042")).toEqual([
    { item: "PILS-330" },
  ]);
});

test("a lot and another product's EAN are both returned", async () => {
  expect(await lookUpRecords("L2612-04", "9521234000013")).toEqual([
    { lot: "L2612-04" },
    { item: "STOUT-330" },
  ]);
});

test("an oversized or binary code does not hide a valid one", async () => {
  expect(await lookUpRecords("x".repeat(3000), "a\0b", "L2612-04")).toEqual([
    { lot: "L2612-04" },
  ]);
});
