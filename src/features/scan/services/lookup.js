import { skipToken, useQuery } from "@tanstack/react-query";
import { LONGEST_CODE, MOST_CODES_PER_LOOKUP } from "@shared/rules/codes";
import { freeText } from "@shared/rules/text";
import { getLookupKeys } from "../utils/lookupKeys";
import { selectMatches } from "../utils/selectMatches";

const RECORD_PATHS = { lot: "/lots", keg: "/kegs", item: "/items" };
const RECENT_SCANS_KEY = ["recentScans"];
const MAX_RECENT_SCANS = 10;
// Above a QR code's capacity, so only pasted text can exceed it.
const MAX_SCAN_LENGTH = 8000;

const lookupKeySchema = freeText("The code", LONGEST_CODE).min(1);

/** Looks up every key of every scanned code in one request. Returns the selected matches. */
export const lookUpCodes = async (apiClient, scannedCodes) => {
  const codes = scannedCodes.filter(({ length }) => length <= MAX_SCAN_LENGTH);
  const allKeys = codes.flatMap((code) =>
    Object.values(getLookupKeys(code)).flat(),
  );
  const keys = [...new Set(allKeys)].filter(
    (key) => lookupKeySchema.safeParse(key).success,
  );
  if (keys.length === 0) return [];
  if (keys.length > MOST_CODES_PER_LOOKUP)
    throw new Error("Too many codes at once. Move closer to one label.");

  const response = await apiClient.get("/lookup", {
    params: { code: keys[0], also: keys.slice(1) },
  });
  return selectMatches(codes, response.matches);
};

/** Adds `match` to the recent scans and caches its record, so its screen needs no request. */
export const cacheScan = (queryClient, match, scannedAt) => {
  queryClient.setQueryData(
    [RECORD_PATHS[match.kind], match.refId],
    match.record,
  );
  queryClient.setQueryData(RECENT_SCANS_KEY, (recentScans = []) =>
    [
      { ...match, scannedAt },
      ...recentScans.filter(({ refId }) => refId !== match.refId),
    ].slice(0, MAX_RECENT_SCANS),
  );
};

export const useRecentScans = () =>
  useQuery({ queryKey: RECENT_SCANS_KEY, queryFn: skipToken }).data ?? [];
