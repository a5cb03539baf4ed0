export const QUEUE_BADGES = {
  queued: { label: "Pending", tone: "blue" },
  sending: { label: "Sending", tone: "blue" },
  failed: { label: "Failed", tone: "red" },
};
