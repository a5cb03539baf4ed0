import AxeBuilder from "@axe-core/playwright";

const MIN_TARGET_SIZE = 48;
const TARGET_SELECTOR =
  ":is(a, button, select, textarea, input, [role=tab]):visible:not([aria-hidden=true] *)";

const findAxeViolations = async (page) => {
  const { violations } = await new AxeBuilder({ page })
    .exclude('iframe[title="Photo decoder"]')
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 160)}`);
};

const findSmallTargets = async (page) => {
  const targets = await page.locator(TARGET_SELECTOR).evaluateAll((elements) =>
    elements.map((element) => {
      const { width, height } = (
        element.closest("label") ?? element
      ).getBoundingClientRect();
      return { width, height, html: element.outerHTML.slice(0, 160) };
    }),
  );
  return targets
    .filter(
      ({ width, height }) =>
        Math.round(Math.min(width, height)) < MIN_TARGET_SIZE,
    )
    .map(
      ({ width, height, html }) => `target of ${width} by ${height}: ${html}`,
    );
};

/** Returns serious axe violations, undersized targets and horizontal overflow, as strings. */
export const findLayoutFaults = async (page) => {
  const hasOverflow = await page.evaluate(
    () => document.documentElement.scrollWidth > window.innerWidth,
  );
  return [
    ...(await findAxeViolations(page)),
    ...(await findSmallTargets(page)),
    ...(hasOverflow ? ["horizontal overflow"] : []),
  ];
};
