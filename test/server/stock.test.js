import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { setUpServer } from "./support/setUpServer.js";

const { server, api, web } = await setUpServer();

const adjustStock = (item, delta, headers) =>
  api.post(
    "/stock-adjustments",
    { itemId: item.id, delta, reason: "Stock count" },
    headers,
  );
const getOnHand = async (item) => (await api.findByCode(item.sku)).onHand;
const getLotQuantities = async (item) =>
  (
    await server.runSql(
      "SELECT quantity FROM lots WHERE item_id = $1 ORDER BY best_before",
      [item.id],
    )
  ).map(({ quantity }) => quantity);

const createItem = async (onHand = 0) => {
  const sku = randomUUID();
  await web.postForm("/items/new", { name: sku, sku, unit: "kg" });
  const item = await api.findByCode(sku);
  if (onHand > 0) await adjustStock(item, onHand);
  return item;
};

const createLot = (item, quantity, bestBefore) =>
  web.postForm("/lots/new", {
    product: item.sku,
    code: randomUUID(),
    quantity,
    bestBefore,
  });

const createOrder = async (lines) => {
  const { location } = await web.postForm("/orders/new", {
    customerLabel: "Taproom",
    dueDate: "2027-06-30",
  });
  for (const [item, qty] of lines)
    await web.postForm(location, { product: item.sku, qty });
  return location;
};

const deliverOrder = (orderPath) => web.postForm(`${orderPath}/deliver`, {});

test("twenty racing adjustments never take stock below zero", async () => {
  const item = await createItem(7);
  const responses = await Promise.all(
    Array.from({ length: 20 }, () => adjustStock(item, -1)),
  );
  assert.deepEqual(responses.map(({ status }) => status).sort(), [
    ...Array(7).fill(201),
    ...Array(13).fill(422),
  ]);
  assert.equal(await getOnHand(item), 0);
});

test("0.3 less 0.1 and 0.2 is exactly 0", async () => {
  const item = await createItem(0.3);
  await adjustStock(item, -0.1);
  await adjustStock(item, -0.2);
  assert.equal(await getOnHand(item), 0);
});

test("a delta of −0.125 is not rounded", async () => {
  assert.equal(
    (await adjustStock(await createItem(1), -0.125)).body.onHand,
    0.875,
  );
});

test("removing 6 of 5 is rejected with the quantity on hand", async () => {
  assert.equal(
    (await adjustStock(await createItem(5), -6)).body.message,
    "Stock cannot go below 0: only 5 kg on hand.",
  );
});

test("simultaneous requests with one Idempotency-Key write once", async () => {
  const item = await createItem(10);
  const headers = { "Idempotency-Key": randomUUID() };
  const responses = await Promise.all(
    Array.from({ length: 5 }, () => adjustStock(item, -1, headers)),
  );
  assert.deepEqual(
    responses.map(({ body }) => body.onHand),
    Array(5).fill(9),
  );
  assert.equal(await getOnHand(item), 9);
});

test("a removal takes stock outside lots first, then the earliest lot", async () => {
  const item = await createItem(5);
  await createLot(item, 10, "2099-01-01");
  await createLot(item, 10, "2098-01-01");
  await adjustStock(item, -8);
  assert.deepEqual(await getLotQuantities(item), [7, 10]);
});

test("a delivery skips expired lots", async () => {
  const item = await createItem();
  await createLot(item, 10, "2001-01-01");
  await createLot(item, 10, "2099-01-01");
  await deliverOrder(await createOrder([[item, 4]]));
  assert.deepEqual(await getLotQuantities(item), [10, 6]);
});

test("a delivery with one short line moves no stock", async () => {
  const stockedItem = await createItem(10);
  const shortItem = await createItem(1);
  const { status } = await deliverOrder(
    await createOrder([
      [stockedItem, 4],
      [shortItem, 2],
    ]),
  );
  assert.deepEqual([status, await getOnHand(stockedItem)], [422, 10]);
});

test("an order delivered twice at once takes its stock once", async () => {
  const item = await createItem(10);
  const orderPath = await createOrder([[item, 4]]);
  await Promise.all([deliverOrder(orderPath), deliverOrder(orderPath)]);
  assert.equal(await getOnHand(item), 6);
});

test("the ledger sums to every item's quantity", async () => {
  const mismatches = await server.runSql(
    "SELECT sku FROM items WHERE on_hand <> (SELECT coalesce(sum(delta), 0) FROM stock_movements WHERE item_id = items.id)",
  );
  assert.deepEqual(mismatches, []);
});

test("the schema rejects lots that exceed their item's quantity", () =>
  assert.rejects(
    server.runSql(
      "UPDATE lots SET quantity = quantity + 1 WHERE code = 'L2612-04'",
    ),
    /lots hold more/,
  ));
