import { json, Router } from "express";
import { attentionApi } from "./features/attention/api.js";
import { batchesApi } from "./features/batches/api.js";
import { healthApi } from "./features/brewery/api.js";
import { haccpApi } from "./features/haccp/api.js";
import { itemsApi } from "./features/items/api.js";
import { kegsApi } from "./features/kegs/api.js";
import { lookupApi } from "./features/lookup/api.js";
import { lotsApi } from "./features/lots/api.js";
import { ordersApi } from "./features/orders/api.js";
import { readingsApi } from "./features/readings/api.js";
import { sessionsApi, signInApi } from "./features/sessions/api.js";
import { requireBearer } from "./features/sessions/guards.js";
import { stockApi } from "./features/stock/api.js";
import { tanksApi } from "./features/tanks/api.js";
import {
  answerRefusals,
  LARGEST_BODY_KB,
  sendRefusalAsJson,
} from "./http/refusals.js";

const SIGNED_IN_APIS = [
  attentionApi,
  batchesApi,
  haccpApi,
  itemsApi,
  kegsApi,
  lookupApi,
  lotsApi,
  ordersApi,
  readingsApi,
  sessionsApi,
  stockApi,
  tanksApi,
];

export const createApi = ({ db, signInLimits }) =>
  Router().use(
    json({ limit: LARGEST_BODY_KB * 1024 }),
    healthApi(db),
    signInApi(db, signInLimits),
    requireBearer(db),
    SIGNED_IN_APIS.map((api) => api(db)),
    answerRefusals(sendRefusalAsJson),
  );
