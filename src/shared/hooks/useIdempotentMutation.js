import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { useRuntime } from "./runtime";

/**
 * POSTs to `path` without queueing. All attempts from one mounted form share an
 * Idempotency-Key, so a retry after a lost response writes once.
 */
export const useIdempotentMutation = (path, permission) => {
  const { apiClient, createId, device } = useRuntime();
  const queryClient = useQueryClient();
  const [idempotencyKey] = useState(createId);
  return useMutation({
    mutationFn: (body) =>
      apiClient.post(path, body, {
        permission,
        headers: { "Idempotency-Key": idempotencyKey },
      }),
    onSuccess: () => device.haptics.notifySuccess(),
    // Also after a rejection, which can mean that the cached values are stale.
    onSettled: (response, error) => {
      if (!error || error.status) queryClient.invalidateQueries();
    },
  });
};
