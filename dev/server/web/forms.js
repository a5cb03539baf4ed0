import { randomUUID } from "node:crypto";
import { Router } from "express";
import { describeAmbiguity } from "../../../src/shared/rules/numbers.js";
import { allow } from "../features/users/roles.js";
import { asRefusal } from "../http/refusals.js";
import { goTo, sendPage } from "./render.js";

/** Makes a form book once, however often it is sent. */
export const onceField = () => ({
  name: "once",
  type: "hidden",
  value: randomUUID(),
});

export const decimalField = (name, label, more) => ({
  name,
  label,
  inputmode: "decimal",
  ...more,
});

// A stored 1.125 is shown as 1.1250, so that saving it again is not refused as ambiguous.
const asTyped = (value) =>
  typeof value === "number" && describeAmbiguity(String(value))
    ? `${value}0`
    : value;

/** A form block. After a refusal, `sent` holds what was typed and `refusal` the cause. */
export const form = (
  { fields, values = {}, ...rest },
  { sent, refusal } = {},
) => {
  const shown = fields.filter(Boolean).map((field) => {
    const value = sent
      ? sent[field.name]
      : asTyped(values[field.name] ?? field.value);
    return {
      ...field,
      value: field.type === "password" ? "" : (value ?? ""),
      error: field.type === "hidden" ? null : refusal?.fields?.[field.name],
    };
  });
  const isPlaced = shown.some(({ error }) => error);
  return {
    ...rest,
    view: "form",
    fields: shown,
    error: !isPlaced && refusal?.message,
  };
};

/**
 * A page with a form that posts to itself. `load(request)` gives the record,
 * `describe(record, request)` the page with its `form`, and `save(record, request)`
 * the path to go to. A refusal shows the page again with what was typed.
 */
export const formPage = (
  path,
  {
    permission,
    viewPermission = permission,
    load = () => null,
    describe,
    save,
  },
) => {
  const show = async (request, response, record, attempt) => {
    const {
      form: fields,
      above = [],
      below = [],
      ...page
    } = await describe(record, request);
    if (attempt && !fields) throw attempt.refusal;
    const formBlock = fields && form({ ...fields, permission }, attempt);
    sendPage(response, { ...page, blocks: [...above, formBlock, ...below] });
  };

  return Router()
    .get(path, allow(viewPermission), async (request, response) =>
      show(request, response, await load(request)),
    )
    .post(path, allow(permission), async (request, response) => {
      const record = await load(request);
      try {
        goTo(response, await save(record, request));
      } catch (error) {
        const refusal = asRefusal(error);
        response.status(refusal.status);
        await show(request, response, record, { sent: request.body, refusal });
      }
    });
};

/** The pages `path/new` and `path/:id/edit`. `save(db, id, input)` gets a null id for a new one. */
export const editorPages = (
  db,
  path,
  { noun, permission, find, fields, save },
) =>
  formPage([`${path}/new`, `${path}/:id/edit`], {
    permission,
    load: ({ params }) => params.id && find(db, params.id),
    describe: async (record, request) => ({
      title: `${record ? "Edit" : "New"} ${noun}`,
      form: {
        fields: await fields(record, request),
        values: record,
        submit: `Save ${noun}`,
      },
    }),
    save: async (record, { body }) => {
      const { id } = await save(db, record?.id ?? null, body);
      return `${path}/${id}`;
    },
  });
