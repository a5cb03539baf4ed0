import { z } from "zod";
import { MAY } from "../../../../src/shared/rules/permissions.js";
import { checked, requiredText } from "../../http/input.js";
import { formPage } from "../../web/forms.js";
import { selectBrewery, updateBreweryName } from "./queries.js";

const breweryForm = z.object({
  name: requiredText("The name", 40).refine(
    // The name is announced over mDNS, where one label holds 63 bytes.
    (name) => Buffer.byteLength(name) <= 63,
    "The name is too long.",
  ),
});

export const breweryPages = (db) =>
  formPage("/brewery", {
    permission: MAY.manageUsers,
    load: () => selectBrewery(db),
    describe: ({ name }) => ({
      title: "Brewery name",
      form: {
        submit: "Save name",
        fields: [
          {
            name: "name",
            label: "Name",
            value: name,
            hint: "Phones show this name for the server.",
          },
        ],
      },
    }),
    save: async (brewery, { body }) => {
      await updateBreweryName(db, checked(breweryForm, body).name);
      return "/";
    },
  });
