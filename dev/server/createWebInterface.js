import cookieParser from "cookie-parser";
import { Router, urlencoded } from "express";
import { todayPages } from "./features/attention/pages.js";
import { batchPages } from "./features/batches/pages.js";
import { breweryPages } from "./features/brewery/pages.js";
import { haccpPages } from "./features/haccp/pages.js";
import { itemPages } from "./features/items/pages.js";
import { kegPages } from "./features/kegs/pages.js";
import { labelPages } from "./features/labels/pages.js";
import { lotPages } from "./features/lots/pages.js";
import { orderPages } from "./features/orders/pages.js";
import { readingPages } from "./features/readings/pages.js";
import {
  protectForms,
  requireWebSession,
} from "./features/sessions/cookies.js";
import { signInPages, signOutPage } from "./features/sessions/pages.js";
import { stockPages } from "./features/stock/pages.js";
import { tankPages } from "./features/tanks/pages.js";
import { userPages } from "./features/users/pages.js";
import { answerRefusals, LARGEST_BODY_KB } from "./http/refusals.js";
import { serveAssets } from "./web/assets.js";
import { sendRefusalAsPage } from "./web/render.js";

const SIGNED_IN_PAGES = [
  batchPages,
  breweryPages,
  haccpPages,
  itemPages,
  kegPages,
  labelPages,
  lotPages,
  orderPages,
  readingPages,
  signOutPage,
  stockPages,
  tankPages,
  todayPages,
  userPages,
];

export const createWebInterface = ({ db, signInLimits, formSecret }) =>
  Router()
    .use("/assets", serveAssets())
    .use(
      cookieParser(),
      urlencoded({ limit: LARGEST_BODY_KB * 1024 }),
      protectForms(formSecret),
      signInPages(db, signInLimits),
      requireWebSession(db),
      SIGNED_IN_PAGES.map((pages) => pages(db)),
      answerRefusals(sendRefusalAsPage),
    );
