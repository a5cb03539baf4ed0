import { expiryBadge, showDate, showDue, showMoment } from "./dates.js";
import { pointBadge, showLimits, verdictBadge } from "./haccp.js";
import { showQuantity } from "./numbers.js";
import { showReading } from "./readings.js";
import { stateBadge } from "./states.js";
import { lowStockBadge } from "./stock.js";
import { countOf, dotted } from "./text.js";

// How each record reads in a list, in the app and in the web interface alike.

export const batchRow = (batch) => ({
  title: batch.recipeName,
  detail: dotted(batch.code, batch.tankName, showDate(batch.brewDate)),
  badge: stateBadge(batch.status),
});

export const buildReadingRow = (reading, units, now) => ({
  title: showReading(reading, units),
  detail: dotted(showMoment(reading.takenAt, now), reading.by, reading.note),
});

export const itemRow = (item) => ({
  title: item.name,
  detail: item.sku,
  value: showQuantity(item.onHand, item.unit),
  badge: lowStockBadge(item),
});

export const lotRow = (lot) => ({
  title: lot.code,
  detail: dotted(lot.item.name, lot.location),
  value: showQuantity(lot.quantity, lot.item.unit),
  badge: lot.quantity > 0 ? expiryBadge(lot.bestBefore) : null,
});

export const kegRow = (keg) => ({
  title: keg.code,
  detail: dotted(
    showQuantity(keg.sizeL, "L"),
    keg.lot?.item.name,
    keg.lot?.code,
  ),
  badge: stateBadge(keg.state),
});

export const orderRow = (order) => ({
  title: order.customerLabel,
  detail: dotted(
    `Due ${showDate(order.dueDate)}`,
    countOf(order.lines.length, "line"),
  ),
  badge: stateBadge(order.status),
});

export const pointRow = (point, now) => ({
  title: point.name,
  detail: dotted(
    showLimits(point),
    point.frequency,
    point.dueAt && showDue(point.dueAt, now),
  ),
  badge: pointBadge(point, now),
});

export const checkRow = (record) => ({
  title: showQuantity(record.value, record.unit),
  detail: dotted(
    showMoment(record.recordedAt),
    record.by,
    showLimits(record),
    record.correctiveAction,
  ),
  badge: verdictBadge(record.passed),
});
