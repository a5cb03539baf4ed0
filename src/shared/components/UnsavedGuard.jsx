import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { useFormState } from "react-hook-form";
import ActionButton from "./ActionButton";
import ButtonRow from "./ButtonRow";
import BottomSheet from "./BottomSheet";

/** Asks for confirmation before navigating away from a dirty form, unless `isSaved()`. */
const UnsavedGuard = ({
  control,
  recordName,
  isSaved,
  message = "What you typed has not been saved.",
}) => {
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control });
  const [pendingAction, setPendingAction] = useState(null);
  usePreventRemove(isDirty, ({ data: { action } }) =>
    isSaved() ? navigation.dispatch(action) : setPendingAction(action),
  );
  if (!pendingAction) return null;

  const cancelNavigation = () => setPendingAction(null);
  const confirmNavigation = () => {
    cancelNavigation();
    navigation.dispatch(pendingAction);
  };
  return (
    <BottomSheet
      title={`Discard this ${recordName}?`}
      message={message}
      onClose={cancelNavigation}
    >
      <ButtonRow>
        <ActionButton
          variant="danger"
          label="Discard"
          onPress={confirmNavigation}
        />
        <ActionButton label="Keep editing" onPress={cancelNavigation} />
      </ButtonRow>
    </BottomSheet>
  );
};

export default UnsavedGuard;
