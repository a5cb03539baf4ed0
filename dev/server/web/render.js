import { fileURLToPath } from "node:url";
import { Eta } from "eta";
import { MAY } from "../../../src/shared/rules/permissions.js";
import { may } from "../features/users/roles.js";
import { sendRefusalAsJson } from "../http/refusals.js";
import { alert } from "./blocks.js";

const views = new Eta({
  views: fileURLToPath(new URL("views", import.meta.url)),
  cache: true,
});

const SECTIONS = [
  { label: "Today", path: "/" },
  { label: "Tanks", path: "/tanks" },
  { label: "Batches", path: "/batches" },
  { label: "Inventory", path: "/items" },
  { label: "Lots", path: "/lots" },
  { label: "Kegs", path: "/kegs" },
  { label: "Orders", path: "/orders", permission: MAY.seeOrders },
  { label: "HACCP", path: "/haccp" },
  { label: "Users", path: "/users", permission: MAY.manageUsers },
];

/**
 * A page is `{title, subtitle, badge, actions, blocks}`, with blocks from
 * blocks.js. An action or block with a `permission` is left out for users without it.
 */
export const sendPage = (response, { actions = [], blocks, ...page }) => {
  const { req: request, app } = response;
  const { user } = request;
  const permitted = (parts) =>
    parts.filter((part) => part && may(user, part.permission));
  const href = (path) => app.locals.basePath + path;

  response.type("html").send(
    views.render("page", {
      ...page,
      user,
      href,
      hasPageScript: app.locals.hasPageScript,
      sections: user ? permitted(SECTIONS) : [],
      section: `/${request.path.split("/")[1]}`,
      actions: permitted(actions),
      blocks: permitted(blocks),
      formToken: request.csrfToken?.(),
      hrefWith: (query) =>
        href(
          `${request.path}?${new URLSearchParams({ ...request.query, ...query })}`,
        ),
    }),
  );
};

/** A route that shows the page which `describe(request)` gives. */
export const page = (describe) => async (request, response) =>
  sendPage(response, await describe(request));

export const goTo = (response, path) =>
  response.redirect(303, response.app.locals.basePath + path);

export const sendRefusalAsPage = (response, refusal) => {
  response.removeHeader("Content-Disposition");
  // The app fetches downloads itself, and reads refusals as it does from the API.
  if (response.req.get("Authorization"))
    return sendRefusalAsJson(response.type("json"), refusal);
  sendPage(response.status(refusal.status), {
    title: refusal.status === 404 ? "Not found" : "That did not work",
    blocks: [alert(refusal.message)],
    actions: [{ label: "Go to Today", path: "/" }],
  });
};
