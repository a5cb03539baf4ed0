import fc from "fast-check";
import { GROUP_SEPARATOR, parseGs1 } from "@features/scan/utils/gs1";
import { assertProperty } from "../support/assertProperty";
import gs1Cases from "./gs1Cases.json";

const appendCheckDigit = (digits) => {
  const sum = [...digits].reduce(
    (total, digit, index) => total + digit * (index % 2 === 0 ? 3 : 1),
    0,
  );
  return digits + ((10 - (sum % 10)) % 10);
};

const gtinArbitrary = fc.stringMatching(/^\d{13}$/).map(appendCheckDigit);
const textArbitrary = fc.stringMatching(/^[A-Za-z0-9%&+/.?=_-]{1,20}$/);

const ENCODERS = {
  "element string": ({ gtin, lot, serial }) =>
    `01${gtin}10${lot}${GROUP_SEPARATOR}21${serial}`,
  "prefixed element string": ({ gtin, lot, serial }) =>
    `]d221${serial}${GROUP_SEPARATOR}01${gtin}310300050010${lot}`,
  "bracketed form": ({ gtin, lot, serial }) =>
    `(01) ${gtin} (10) ${lot} (21) ${serial}`,
  "Digital Link": ({ gtin, lot, serial }) =>
    `https://brew.example/01/${gtin}/10/${encodeURIComponent(lot)}/21/${encodeURIComponent(serial)}`,
};

test.each(gs1Cases.cases)("$name", ({ input, expected }) => {
  expect(parseGs1(input)).toEqual(expected);
});

test.each(Object.entries(ENCODERS))(
  "any valid %s is parsed back to its values",
  (name, encodeValues) => {
    assertProperty(
      fc.record({
        gtin: gtinArbitrary,
        lot: textArbitrary,
        serial: textArbitrary,
      }),
      (values) => {
        expect(parseGs1(encodeValues(values))).toMatchObject(values);
      },
    );
  },
);

test("a GTIN with any one digit changed is rejected", () => {
  assertProperty(
    gtinArbitrary,
    fc.nat(13),
    fc.integer({ min: 1, max: 9 }),
    (gtin, index, offset) => {
      const corruptGtin =
        gtin.slice(0, index) +
        ((Number(gtin[index]) + offset) % 10) +
        gtin.slice(index + 1);
      expect(parseGs1(`]C101${corruptGtin}10L1`)).toBeNull();
    },
  );
});

test("no input throws", () => {
  const fragmentArbitrary = fc.oneof(
    fc.string(),
    fc.constantFrom(
      "]C1",
      "(01)",
      "https://",
      "/01/",
      "%",
      "17",
      GROUP_SEPARATOR,
    ),
  );
  assertProperty(fc.array(fragmentArbitrary), (fragments) => {
    expect(() => parseGs1(fragments.join(""))).not.toThrow();
  });
});
