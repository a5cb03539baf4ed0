import { Router } from "express";
import {
  showAttentionDetail,
  urgencyBadge,
} from "../../../../src/shared/rules/attention.js";
import { pageQuery } from "../../http/input.js";
import { list } from "../../web/blocks.js";
import { page } from "../../web/render.js";
import { selectBrewery } from "../brewery/queries.js";
import { listAttention } from "./service.js";

const SECTION_OF = {
  reading_due: "/tanks",
  haccp_due: "/haccp",
  low_stock: "/items",
  order_due: "/orders",
};

export const todayPages = (db) =>
  Router().get(
    "/",
    page(async (request) => ({
      title: "Today",
      subtitle: (await selectBrewery(db)).name,
      blocks: [
        list(await listAttention(db, request.user, pageQuery(request)), {
          empty: "Nothing needs attention.",
          row: (item) => ({
            title: item.title,
            detail: showAttentionDetail(item),
            badge: urgencyBadge(item),
            path: `${SECTION_OF[item.kind]}/${item.refId}`,
          }),
        }),
      ],
    })),
  );
