/** The names in the `permissions` list that the server gives at sign-in. */
export const MAY = {
  logReadings: "logReadings",
  recordHaccp: "recordHaccp",
  adjustStock: "adjustStock",
  seeOrders: "seeOrders",
  manageControlPoints: "manageControlPoints",
  manageUsers: "manageUsers",
};
