import { useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useWatch } from "react-hook-form";
import { isPermanentError } from "@shared/libs/serverError";
import ActionButton from "./ActionButton";
import Banner from "./Banner";
import ScreenLayout from "./ScreenLayout";
import ScrollBody from "./ScrollBody";
import UnsavedGuard from "./UnsavedGuard";

const UNCERTAIN_SAVE_MESSAGE =
  "The server did not answer, so it may or may not have been saved. Saving again from here books it only once.";

// False if a response was lost, the user then edited the form, and the server
// replayed the first response for the same Idempotency-Key.
const matchesRequest = (response, request) =>
  Object.entries(request).every(
    ([name, value]) => !(name in response) || response[name] === value,
  );

/**
 * A form screen that saves through `mutation`, a `useIdempotentMutation`.
 * `buildRequest(values)` returns the body, and `formatResponse(response)` its summary.
 */
const MutationForm = ({
  form,
  mutation,
  recordName,
  buildRequest,
  formatResponse,
  children,
  ...layoutProps
}) => {
  const navigation = useNavigation();
  const currentInput = JSON.stringify(useWatch({ control: form.control }));
  const [submittedInput, setSubmittedInput] = useState(null);
  const isSavedRef = useRef(false);
  const { error, data: response, variables: request } = mutation;
  const isForbidden = error?.status === 403;
  const isRejected = Boolean(error) && isPermanentError(error);
  const isOutcomeUnknown = Boolean(error) && !isRejected;
  // A validation error blocks saving until the input changes, and a 403 until the next sign-in.
  const isBlocked =
    isForbidden || (isRejected && currentInput === submittedInput);

  const submitValues = (values) => {
    setSubmittedInput(currentInput);
    const body = buildRequest(values);
    mutation.mutate(body, {
      onSuccess: (savedRecord) => {
        isSavedRef.current = true;
        if (matchesRequest(savedRecord, body)) navigation.goBack();
      },
    });
  };

  const footer =
    response && !matchesRequest(response, request) ? (
      <>
        <Banner tone="amber">{`Your first try did reach the server, and stands: ${formatResponse(response)}. Your later change was not saved.`}</Banner>
        <ActionButton label="Done" onPress={navigation.goBack} />
      </>
    ) : (
      <>
        {(isBlocked || isOutcomeUnknown) && <Banner>{error.message}</Banner>}
        {!isForbidden && (
          <ActionButton
            label={`Save ${recordName}`}
            isBusy={mutation.isPending}
            disabled={isBlocked}
            onPress={() => form.handleSubmit(submitValues)()}
          />
        )}
      </>
    );

  return (
    <ScreenLayout {...layoutProps} footer={footer}>
      <ScrollBody>{children}</ScrollBody>
      <UnsavedGuard
        control={form.control}
        recordName={recordName}
        isSaved={() => isSavedRef.current}
        message={
          isOutcomeUnknown || mutation.isPending
            ? UNCERTAIN_SAVE_MESSAGE
            : undefined
        }
      />
    </ScreenLayout>
  );
};

export default MutationForm;
