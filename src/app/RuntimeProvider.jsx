import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { RuntimeContext } from "@shared/hooks/runtime";
import { startBackgroundSync } from "./backgroundSync";
import { createRuntime } from "./createRuntime";

/** Loads the persisted state from `device`, starts the sync, then renders `children`. */
const RuntimeProvider = ({ device, children }) => {
  const [runtime, setRuntime] = useState(null);
  const [loadError, setLoadError] = useState(null);

  useEffect(() => {
    createRuntime(device).then(setRuntime, setLoadError);
  }, [device]);

  useEffect(() => {
    if (runtime) return startBackgroundSync(runtime);
  }, [runtime]);

  if (loadError) throw loadError;
  if (!runtime) return null;
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryCache.queryClient}>
        {children}
      </QueryClientProvider>
    </RuntimeContext>
  );
};

export default RuntimeProvider;
