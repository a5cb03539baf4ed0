import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useMemo, useRef, useState } from "react";
import { useForm } from "react-hook-form";
import { useRuntime, useSession, useUnits } from "@shared/hooks/runtime";
import { MEASURE_NAMES, readingForm } from "@shared/rules/readings";
import { scalesFor } from "@shared/rules/units";

const STORAGE_ERROR_MESSAGE =
  "This device could not store the reading. Free some space, then save again.";

const toFormValues = (reading, units) => {
  const values = { note: reading.note ?? "", takenAt: reading.takenAt ?? null };
  for (const name of MEASURE_NAMES) {
    values[name] =
      reading[name] == null ? "" : scalesFor(units)[name].show(reading[name]);
  }
  return values;
};

/** A 401 unmounts the form, so its values are kept in memory until the same user reopens it. */
const useDraftRecovery = ({ getValues, reset }, formId) => {
  const { sessionStore, formDrafts } = useRuntime();
  const session = useSession();
  const draftKey = JSON.stringify([
    session?.serverId,
    session?.username,
    formId,
  ]);
  useEffect(() => {
    if (formDrafts.has(draftKey))
      reset(formDrafts.get(draftKey), { keepDefaultValues: true });
    formDrafts.delete(draftKey);
    return () => {
      if (!sessionStore.getSession()) formDrafts.set(draftKey, getValues());
    };
  }, [draftKey, formDrafts, getValues, reset, sessionStore]);
};

/** Manages the form for a new reading, or for a queued one if `reading` has an `id`. */
export const useReadingForm = ({ reading, tankLabel, onSaved }) => {
  const { readingQueue, readingSender, serverStore, createId, device } =
    useRuntime();
  const units = useUnits();
  const [defaultValues] = useState(() => toFormValues(reading, units));
  const resolver = useMemo(() => zodResolver(readingForm(units)), [units]);
  const form = useForm({ defaultValues, resolver });
  const [storageError, setStorageError] = useState(null);
  // A ref and not state, because a second tap can arrive before the next render.
  const saveStatusRef = useRef("editing");
  useDraftRecovery(form, reading.id ?? reading.batchId);

  const buildReading = (parsedValues) => {
    const formValues = form.getValues();
    const takenAt =
      formValues.takenAt ?? new Date(serverStore.getServerTime()).toISOString();
    const result = { id: createId(), ...reading, ...parsedValues, takenAt };
    // An unedited field keeps the precision that formatting it rounded away.
    for (const name of MEASURE_NAMES) {
      if (formValues[name] === defaultValues[name])
        result[name] = reading[name] ?? null;
    }
    return result;
  };

  const saveReading = async (parsedValues) => {
    if (saveStatusRef.current !== "editing") return;
    saveStatusRef.current = "saving";
    try {
      await readingQueue.enqueueReading(buildReading(parsedValues), tankLabel);
    } catch {
      saveStatusRef.current = "editing";
      setStorageError(STORAGE_ERROR_MESSAGE);
      return;
    }
    saveStatusRef.current = "saved";
    device.haptics.notifySuccess();
    onSaved();
    readingSender.flushQueue();
  };

  return {
    form,
    storageError,
    submitForm: () => form.handleSubmit(saveReading)(),
    isSaved: () => saveStatusRef.current === "saved",
  };
};
