import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useQueueEntries } from "@features/readings/hooks/useQueue";
import { signOut } from "@features/signIn/services/session";
import ActionButton from "@shared/components/ActionButton";
import Banner from "@shared/components/Banner";
import BottomSheet from "@shared/components/BottomSheet";
import { useRuntime } from "@shared/hooks/runtime";
import { countOf } from "@shared/rules/text";

/**
 * Flushes the queue and signs out. If entries remain, it asks whether to keep or discard
 * them.
 */
const SignOutSheet = ({ isSwitchingServer, onClose }) => {
  const runtime = useRuntime();
  const { readingQueue, readingSender, serverStore } = runtime;
  const unsentEntries = useQueueEntries();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const {
    mutate: completeSignOut,
    isPending,
    isError,
  } = useMutation({
    mutationFn: async (entriesToDiscard) => {
      await Promise.all(entriesToDiscard.map(readingQueue.discardEntry));
      await signOut(runtime);
      if (isSwitchingServer) await serverStore.clearCurrentServer();
    },
  });

  const isAllSent = unsentEntries.length === 0 && !isDiscarding;
  useEffect(() => {
    if (isAllSent) completeSignOut([]);
    else readingSender.flushQueue();
  }, [isAllSent, completeSignOut, readingSender]);

  const action = isSwitchingServer ? "switch server" : "sign out";
  const readings = countOf(unsentEntries.length, "reading");
  if (unsentEntries.length === 0)
    return <BottomSheet title="Signing out…" onClose={onClose} />;
  if (isDiscarding) {
    return (
      <BottomSheet
        title={`Discard ${readings}?`}
        message="A measurement cannot be taken again."
        onClose={onClose}
      >
        {isError && (
          <Banner>This device could not remove them. Try again.</Banner>
        )}
        <ActionButton
          variant="danger"
          label={`Discard and ${action}`}
          isBusy={isPending}
          onPress={() => completeSignOut(unsentEntries)}
        />
        <ActionButton label="Cancel" onPress={onClose} />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      title={`${readings} not sent yet`}
      message="What is not sent stays on this device, and goes when you next sign in to this server."
      onClose={onClose}
    >
      <ActionButton
        variant="danger"
        label="Discard"
        onPress={() => setIsDiscarding(true)}
      />
      <ActionButton
        variant="secondary"
        label="Stay signed in"
        onPress={onClose}
      />
      <ActionButton
        label={`Keep and ${action}`}
        isBusy={isPending}
        onPress={() => completeSignOut([])}
      />
    </BottomSheet>
  );
};

export default SignOutSheet;
