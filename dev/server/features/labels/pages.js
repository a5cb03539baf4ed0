import { Router } from "express";
import { page } from "../../web/render.js";
import { findKeg } from "../kegs/service.js";
import { findLot } from "../lots/service.js";
import { kegLabel, lotLabel } from "./content.js";

const labelRoutes = (section, labelOf) =>
  Router()
    .get(
      `${section}/:id/label`,
      page(async ({ params }) => {
        const { code, heading } = await labelOf(params.id);
        const path = `/downloads${section}/${params.id}/label.png`;
        return {
          title: `Label for ${code}`,
          subtitle:
            "100 × 70 mm. Print this page, or download the label to print it from a phone.",
          actions: [{ label: "Download label", path }],
          blocks: [
            { view: "label", path, description: `Label: ${heading}, ${code}` },
          ],
        };
      }),
    )
    .get(`/downloads${section}/:id/label.png`, async ({ params }, response) => {
      const label = await labelOf(params.id);
      // The drawing libraries are large, so they load with the first label.
      const { drawLabel } = await import("./draw.js");
      const image = await drawLabel(label);
      response
        .attachment(`label-${label.code.replace(/[^\w-]+/g, "-")}.png`)
        .send(image);
    });

export const labelPages = (db) => [
  labelRoutes("/lots", async (id) => lotLabel(await findLot(db, id))),
  labelRoutes("/kegs", async (id) => kegLabel(await findKeg(db, id))),
];
