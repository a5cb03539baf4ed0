import { useNavigation } from "@react-navigation/native";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useRef } from "react";
import { useRuntime } from "@shared/hooks/runtime";
import { cacheScan, lookUpCodes } from "../services/lookup";
import { navigateToMatch } from "../utils/matchKinds";

/** Resolves codes from the camera, a photo or the keyboard, and opens a single match. */
export const useLookup = () => {
  const { apiClient, serverStore, device } = useRuntime();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  // The codes of a lookup that is in flight or has failed.
  const unresolvedCodesRef = useRef([]);
  const { mutate, reset, data, error, isPending, variables } = useMutation({
    mutationFn: async ({ codes, handledCodes }) => {
      const matches = await lookUpCodes(apiClient, codes);
      const newMatches = matches.filter(
        (match) => !match.codes.some((code) => handledCodes.includes(code)),
      );
      return { newMatches, isUnknown: matches.length === 0 };
    },
  });

  const openMatch = (match) => {
    reset();
    cacheScan(queryClient, match, serverStore.getServerTime());
    navigateToMatch(navigation, match);
  };

  const handleSuccess = ({ newMatches, isUnknown }) => {
    unresolvedCodesRef.current = [];
    if (isUnknown) device.haptics.notifyWarning();
    if (newMatches.length > 0) device.haptics.notifySuccess();
    if (newMatches.length === 1 && navigation.isFocused())
      openMatch(newMatches[0]);
  };

  /** Matches of `latchedCodes` are not opened again, unless their own lookup never finished. */
  const startLookup = (codes, latchedCodes = []) => {
    const handledCodes = latchedCodes.filter(
      (code) => !unresolvedCodesRef.current.includes(code),
    );
    unresolvedCodesRef.current = codes.filter(
      (code) => !handledCodes.includes(code),
    );
    mutate({ codes, handledCodes }, { onSuccess: handleSuccess });
  };

  return {
    startLookup,
    openMatch,
    resetLookup: reset,
    retryLookup: () => startLookup(variables.codes, variables.handledCodes),
    error,
    isPending,
    unknownCodes: data?.isUnknown ? variables.codes : null,
    ambiguousMatches: data?.newMatches.length > 1 ? data.newMatches : null,
  };
};
