import CircleCheck from "lucide-react-native/icons/circle-check";
import { useEffect, useState } from "react";
import { useStore } from "zustand";
import Banner from "@shared/components/Banner";
import { useRuntime } from "@shared/hooks/runtime";

const VISIBLE_DURATION_MS = 4000;

const ExpiringBanner = ({ expiresAt }) => {
  const [isVisible, setIsVisible] = useState(() => Date.now() < expiresAt);
  useEffect(() => {
    const timer = setTimeout(
      () => setIsVisible(false),
      Math.max(0, expiresAt - Date.now()),
    );
    return () => clearTimeout(timer);
  }, [expiresAt]);

  if (!isVisible) return null;
  return (
    <Banner tone="green" icon={CircleCheck}>
      Reading saved.
    </Banner>
  );
};

/** Confirms for VISIBLE_DURATION_MS that a reading of `batchId` is stored on the device. */
const SavedBanner = ({ batchId }) => {
  const lastSaved = useStore(
    useRuntime().readingQueue,
    (state) => state.lastSaved,
  );
  if (lastSaved?.reading.batchId !== batchId) return null;
  return (
    <ExpiringBanner
      key={lastSaved.savedAt}
      expiresAt={lastSaved.savedAt + VISIBLE_DURATION_MS}
    />
  );
};

export default SavedBanner;
