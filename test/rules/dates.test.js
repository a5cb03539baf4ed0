import { expiryBadge } from "@shared/rules/dates";

const LATE_ON_30_JUNE = new Date(2027, 5, 30, 23, 59).getTime();

test.each([
  ["2027-06-29", "Expired"],
  ["2027-06-30", "Last day"],
  ["2027-07-01", "1 day left"],
  ["2027-07-30", "30 days left"],
  ["2027-07-31", "In date"],
])("on 30 June, best before %s is %j", (bestBefore, expectedLabel) => {
  expect(expiryBadge(bestBefore, LATE_ON_30_JUNE).label).toBe(expectedLabel);
});
