import { MAY } from "../../../../src/shared/rules/permissions.js";
import { refuse } from "../../http/refusals.js";

export const PERMISSIONS_BY_ROLE = {
  brewer: [MAY.logReadings, MAY.recordHaccp, MAY.adjustStock],
  packaging: [MAY.recordHaccp, MAY.adjustStock, MAY.seeOrders],
  manager: Object.values(MAY),
};

export const ROLES = Object.keys(PERMISSIONS_BY_ROLE);

/** Whether a user has a permission. Whatever names none is open to every role. */
export const may = (user, permission) =>
  !permission || PERMISSIONS_BY_ROLE[user.role].includes(permission);

export const allow = (permission) => (request, response, next) =>
  next(may(request.user, permission) ? undefined : refuse.forbidden());
