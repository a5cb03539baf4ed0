// Days and hours count back from the moment the sample is loaded.

export const BREWERY_NAME = "Riverbank";

export const TANKS = {
  FV1: 2000,
  FV2: 2000,
  FV3: 2000,
  FV4: 1000,
  BT1: 2000,
  BT2: 1000,
};

// prettier-ignore
export const RECIPES = {
  "Harbour Pale": { original: 1.052, final: 1.011, days: 6, celsius: 18.6 },
  "Oat Stout":    { original: 1.058, final: 1.016, days: 7, celsius: 19 },
  "Winter Bock":  { original: 1.068, final: 1.016, days: 12, celsius: 10.5 },
  Kellerbier:     { original: 1.049, final: 1.012, days: 9, celsius: 11 },
  Pils:           { original: 1.047, final: 1.009, days: 10, celsius: 10 },
  Märzen:         { original: 1.056, final: 1.013, days: 11, celsius: 10 },
};

// prettier-ignore
export const BATCHES = [
  { code: "B-2704", recipe: "Märzen",       status: "planned",      daysAgo: -4 },
  { code: "B-2703", recipe: "Winter Bock",  status: "fermenting",   daysAgo: 3,  tank: "FV3", readHoursAgo: 6 },
  { code: "B-2702", recipe: "Oat Stout",    status: "fermenting",   daysAgo: 4,  tank: "FV1", readHoursAgo: 2 },
  { code: "B-2701", recipe: "Harbour Pale", status: "fermenting",   daysAgo: 6,  tank: "FV2", readHoursAgo: 29, note: "Dry hopped" },
  { code: "B-2652", recipe: "Kellerbier",   status: "fermenting",   daysAgo: 14, tank: "FV4", readHoursAgo: 23 },
  { code: "B-2651", recipe: "Pils",         status: "conditioning", daysAgo: 24, tank: "BT1", readHoursAgo: 30 },
  { code: "B-2650", recipe: "Harbour Pale", status: "packaged",     daysAgo: 38, tank: "FV2" },
  { code: "B-2649", recipe: "Oat Stout",    status: "packaged",     daysAgo: 45, tank: "FV1" },
  { code: "B-2648", recipe: "Pils",         status: "packaged",     daysAgo: 58, tank: "FV3" },
  { code: "B-2631", recipe: "Märzen",       status: "closed",       daysAgo: 210, tank: "FV4" },
];

// prettier-ignore
export const ITEMS = [
  { name: "Pils 330 ml",          sku: "PILS-330",  unit: "bottles", minLevel: 480, barcode: "9521234000174" },
  { name: "Oat Stout 330 ml",     sku: "STOUT-330", unit: "bottles", minLevel: 240, barcode: "9521234000013" },
  { name: "Harbour Pale 440 ml",  sku: "PALE-440",  unit: "cans",    minLevel: 480, barcode: "95212371" },
  { name: "Harbour Pale 30 L keg", sku: "PALE-K30", unit: "kegs",    minLevel: 2 },
  { name: "Märzen 500 ml",        sku: "MAR-500",   unit: "bottles", minLevel: 0 },
  { name: "Pilsner malt",         sku: "MALT-PILS", unit: "kg",      minLevel: 200,  loose: 75, barcode: "036000291452" },
  { name: "Munich malt",          sku: "MALT-MUN",  unit: "kg",      minLevel: 100,  loose: 425 },
  { name: "Flaked oats",          sku: "MALT-OAT",  unit: "kg",      minLevel: 25,   loose: 62.5 },
  { name: "Hallertauer Mittelfrüh", sku: "HOP-HAL", unit: "kg",      minLevel: 2,    loose: 8.4 },
  { name: "Žatec hops",           sku: "HOP-SAAZ",  unit: "kg",      minLevel: 2,    loose: 5 },
  { name: "Lager yeast",          sku: "YST-LAG",   unit: "kg",      minLevel: 0.25, loose: 0.3 },
  { name: "Crown caps 26 mm",     sku: "PACK-CAP",  unit: "pieces",  minLevel: 5000, loose: 18400 },
  { name: "Peracetic acid 5 %",   sku: "CHEM-PAA",  unit: "L",       minLevel: 10,   loose: 35 },
];

// prettier-ignore
export const LOTS = [
  { code: "L2607-02", product: "MAR-500",   batch: "B-2631", quantity: 36,   daysLeft: -6,  location: "Returns shelf" },
  { code: "L2612-01", product: "STOUT-330", batch: "B-2649", quantity: 864,  daysLeft: 240, location: "Warehouse, rack 2" },
  { code: "L2612-02", product: "PALE-440",  batch: "B-2650", quantity: 1680, daysLeft: 96,  location: "Cold store, bay 1" },
  { code: "L2612-03", product: "PALE-K30",  batch: "B-2650", quantity: 6,    daysLeft: 21,  location: "Cold store, bay 2" },
  { code: "L2612-04", product: "PILS-330",  batch: "B-2648", quantity: 1392, daysLeft: 174, location: "Cold store, bay 3" },
  { code: "27/01",    product: "PILS-330",  batch: "B-2648", quantity: 720,  daysLeft: 190, location: "Cold store, bay 4" },
];

// prettier-ignore
export const KEGS = [
  { code: "K-0040", sizeL: 30, state: "at_customer", lotCode: "L2612-03" },
  { code: "K-0041", sizeL: 30, state: "at_customer", lotCode: "L2612-03" },
  { code: "K-0042", sizeL: 30, state: "filled",      lotCode: "L2612-03" },
  { code: "K-0043", sizeL: 30, state: "filled",      lotCode: "L2612-03" },
  { code: "K-0044", sizeL: 30, state: "filled",      lotCode: "L2612-03" },
  { code: "K-0045", sizeL: 30, state: "filled",      lotCode: "L2612-03" },
  { code: "K-0046", sizeL: 50, state: "cleaning" },
  { code: "K-0047", sizeL: 50, state: "empty" },
];

// prettier-ignore
export const ORDERS = [
  { customerLabel: "The Lock Keeper",   status: "delivered", daysAgo: 5,  lines: { "PILS-330": 240, "PALE-K30": 2 } },
  { customerLabel: "Café Müller",       status: "cancelled", daysAgo: 2,  lines: { "STOUT-330": 48 } },
  { customerLabel: "Corner Taproom",    status: "open",      daysAgo: 0,  lines: { "PILS-330": 120, "STOUT-330": 48, "PALE-K30": 2 } },
  { customerLabel: "Quayside Bottle Shop", status: "picked", daysAgo: -1, lines: { "PALE-440": 96, "STOUT-330": 72 } },
  { customerLabel: "Rowing Club",       status: "open",      daysAgo: -6, lines: { "PILS-330": 288 } },
];

// `values` are the checks so far, oldest first, one every `everyHours`.
// prettier-ignore
export const CONTROL_POINTS = [
  { name: "Cold store temperature", maxValue: 4, unit: "°C", frequency: "Daily", everyHours: 24, checkedHoursAgo: 25,
    values: [3.1, 2.8, 5.2, 3.4, 3, 2.9, 3.2], action: "Door was ajar. Closed it and checked again after an hour." },
  { name: "Caustic strength", minValue: 1.5, maxValue: 3, unit: "%", frequency: "Weekly", everyHours: 168, checkedHoursAgo: 50,
    values: [2.1, 1.9, 2.2] },
  { name: "Bottle rinser pressure", minValue: 2, unit: "bar", frequency: "Each run", everyHours: 120, checkedHoursAgo: 75,
    values: [2.6, 2.4, 2.5] },
];
