import Search from "lucide-react-native/icons/search";
import ActionButton from "@shared/components/ActionButton";
import Banner from "@shared/components/Banner";
import BottomSheet from "@shared/components/BottomSheet";
import Card from "@shared/components/Card";
import RecordRow from "@shared/components/RecordRow";
import RowGroup from "@shared/components/RowGroup";
import ThemedText from "@shared/components/ThemedText";
import { GROUP_SEPARATOR, normalizeCode } from "../utils/gs1";
import { buildMatchRow } from "../utils/matchKinds";

const formatCode = (code) =>
  normalizeCode(code).replaceAll(GROUP_SEPARATOR, " ");

const LookupStatus = ({ lookup }) => (
  <>
    {lookup.isPending && (
      <Banner tone="blue" icon={Search}>
        Looking it up…
      </Banner>
    )}
    {lookup.error && (
      <>
        <Banner>{lookup.error.message}</Banner>
        <ActionButton
          variant="secondary"
          label="Try again"
          onPress={lookup.retryLookup}
        />
      </>
    )}
    {lookup.unknownCodes && (
      <Card role="alert" aria-live="polite">
        <ThemedText variant="action" tone="red">
          Code not found
        </ThemedText>
        {lookup.unknownCodes.map((code) => (
          <ThemedText key={code} selectable numberOfLines={3}>
            {formatCode(code)}
          </ThemedText>
        ))}
      </Card>
    )}
    {lookup.ambiguousMatches && (
      <BottomSheet
        title="Which one?"
        message="Several labels were in view."
        onClose={lookup.resetLookup}
      >
        <RowGroup>
          {lookup.ambiguousMatches.map((match) => (
            <RecordRow
              key={match.refId}
              {...buildMatchRow(match)}
              onPress={() => lookup.openMatch(match)}
            />
          ))}
        </RowGroup>
      </BottomSheet>
    )}
  </>
);

export default LookupStatus;
