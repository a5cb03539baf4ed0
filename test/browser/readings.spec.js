import { expect, test } from "./support/fixtures.js";
import { findReadings } from "./support/serverState.js";

const getChart = (page) => page.getByRole("img", { name: "Gravity chart" });

test.beforeEach(({ app }) => app.signIn("brewer"));

test("acceptance 5: reading at the tank", async ({ app, page, api }) => {
  await app.openTank("FV2");
  await app.saveReading({ Gravity: "1.048", Temperature: "18" });
  await expect(app.getText("1.048 · 18.0 °C")).toBeVisible();
  await expect(getChart(page)).toHaveAccessibleName(/to 1\.048, Today/);
  await expect
    .poll(async () => (await api.findByName("/tanks", "FV2")).lastReading)
    .toMatchObject({ gravitySG: 1.048, temperatureC: 18, by: "brewer" });
});

test("acceptance 6: SG validation", async ({ app }) => {
  await app.openTank("FV2");
  await app.fillFields({ Gravity: "1.5" });
  await app.tapButton("Save reading");
  await expect(
    app.getText("SG must be between 0.990 and 1.200."),
  ).toBeVisible();
  await expect(app.getHeading("Add reading")).toBeVisible();
});

test.describe("tap count", () => {
  const getTapCount = (page) => page.evaluate(() => window.tapCount);

  // Types into whichever field has the focus, so no tap on the field is hidden.
  const typeAndSave = async (app, digits) => {
    await expect(app.getField("Gravity")).toBeFocused();
    await app.page.keyboard.type(digits);
    await app.saveReading({});
  };

  test.beforeEach(({ page }) =>
    page.evaluate(() => {
      window.tapCount = 0;
      document.addEventListener("pointerdown", () => window.tapCount++, true);
    }),
  );

  test("the first tank takes three taps and the next takes two", async ({
    app,
    page,
    api,
  }) => {
    await app.openTank("FV2");
    await typeAndSave(app, "1013");
    expect(await getTapCount(page)).toBe(3);
    await app.tapButton("Next tank: FV3");
    await typeAndSave(app, "1051");
    expect(await getTapCount(page)).toBe(5);
    await expect.poll(() => findReadings(api, "FV3", 1.051)).toHaveLength(1);
  });

  test("a due reading takes two taps", async ({ app, page }) => {
    await app.tapButton(/^Reading on FV2/);
    await typeAndSave(app, "1013");
    expect(await getTapCount(page)).toBe(2);
  });
});

test("a due reading leaves Today once it is logged", async ({ app }) => {
  await app.tapButton(/^Reading on FV2/);
  await app.saveReading({ Gravity: "1.013" });
  await app.tapButton("Back");
  await expect(app.getText("Pilsner malt")).toBeVisible();
  await expect(app.getText("Reading on FV2")).toBeHidden();
});

test("a gravity without its point is shown as understood", async ({ app }) => {
  await app.openTank("FV2");
  await app.fillFields({ Gravity: "1048" });
  await expect(app.getText("1.048 SG")).toBeVisible();
});

test("the ± key makes a temperature negative", async ({ app }) => {
  await app.openTank("BT1");
  await app.fillFields({ Temperature: "1.5" });
  await app.tapButton("Plus or minus");
  await app.saveReading({});
  await expect(app.getText("−1.5 °C")).toBeVisible();
});

test("an outlier gets a hint and can still be saved", async ({ app }) => {
  await app.openTank("FV2");
  await app.fillFields({ Gravity: "1.090" });
  await expect(app.getText(/far from the last reading/)).toBeVisible();
  await app.tapButton("Save reading");
  await expect(app.getText("Reading saved.")).toBeVisible();
});

test("an empty tank explains why it takes no reading", async ({ app }) => {
  await app.openTank("BT2");
  await expect(app.getText(/^BT2 is empty/)).toBeVisible();
  await expect(app.getButton("Save reading")).toBeHidden();
});

test("leaving a half-filled form asks first", async ({ app }) => {
  await app.openTank("FV2");
  await app.fillFields({ Gravity: "1.01" });
  await app.tapButton("Back");
  await app.tapButton("Keep editing");
  await expect(app.getField("Gravity")).toHaveValue("1.01");
});

test("the time can be set back", async ({ app }) => {
  await app.openTank("FV2");
  await app.tapButton(/^Taken/);
  await app.getField("Day").selectOption("Yesterday");
  await app.fillFields({ Time: "2359" });
  await app.tapButton("Set time");
  await app.saveReading({ Gravity: "1.013" });
  await expect(app.getText(/^Yesterday 23:59/)).toBeVisible();
});

test("°Plato and °F are sent as SG and °C", async ({ app, api }) => {
  await app.openTab("More");
  await app.getField("Gravity unit").selectOption("°Plato");
  await app.getField("Temperature unit").selectOption("°F");
  await app.openTank("FV2");
  await app.saveReading({ Gravity: "12", Temperature: "68" });
  await expect(app.getText("12.0 °P · 68.0 °F")).toBeVisible();
  await expect
    .poll(() => findReadings(api, "FV2", 1.0484))
    .toMatchObject([{ temperatureC: 20 }]);
});

test("touching the chart shows the nearest reading", async ({ app, page }) => {
  await app.openTab("Batches");
  await app.tapButton(/B-2701/);
  await getChart(page).click({ position: { x: 48, y: 60 } });
  await expect(page.getByRole("status")).toContainText("1.052 · 18.6 °C");
});

test("the chart covers all of a batch with 5,000 readings", async ({
  app,
  page,
  server,
}) => {
  await server.runSql(`
    INSERT INTO readings (id, batch_id, tank_id, taken_at, gravity_sg, user_id, fingerprint)
    SELECT number, batches.id, (SELECT id FROM tanks LIMIT 1), now() - (5000 - number) * interval '5 minutes',
      round(1.060 - number * 0.00001, 3), (SELECT id FROM users LIMIT 1), ''
    FROM batches, generate_series(1, 5000) number WHERE code = 'B-2704'`);
  await app.openTab("Batches");
  await app.tapButton(/B-2704/);
  await expect(getChart(page)).toHaveAccessibleName(
    /From 1\.060, .* to 1\.010, /,
  );
});

test("a batch without readings shows no chart", async ({ app, page }) => {
  await app.openTab("Batches");
  await app.tapButton(/B-2704/);
  await expect(app.getText("No readings yet.")).toBeVisible();
  await expect(getChart(page)).toBeHidden();
});

test("a batch with constant gravity is marked stable", async ({ app }) => {
  await app.openTab("Batches");
  await app.tapButton(/B-2651/);
  await expect(app.getText("Stable for 48 hours")).toBeVisible();
});
