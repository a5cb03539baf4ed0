export const BATCH_STATUSES = [
  "planned",
  "brewing",
  "fermenting",
  "conditioning",
  "packaged",
  "closed",
];

export const KEG_STATES = ["empty", "filled", "at_customer", "cleaning"];

export const ORDER_STATUSES = ["open", "picked", "delivered", "cancelled"];

const STATE_TONES = {
  brewing: "blue",
  fermenting: "amber",
  conditioning: "green",
  filled: "green",
  at_customer: "blue",
  cleaning: "amber",
  open: "blue",
  picked: "amber",
  delivered: "green",
};

/** The name of the colour that goes beside a batch, keg or order state. */
export const toneOfState = (state) => STATE_TONES[state] ?? "muted";
