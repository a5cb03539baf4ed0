import { useRef } from "react";
import ActionButton from "@shared/components/ActionButton";
import ButtonRow from "@shared/components/ButtonRow";
import TextField, { VERBATIM_INPUT_PROPS } from "@shared/components/TextField";

// The input is uncontrolled, because a hardware scanner types faster than React renders.
const CodeEntry = ({ onCode, onClose }) => {
  const textRef = useRef("");
  const inputRef = useRef(null);

  const submitCode = (text) => {
    if (text.trim()) onCode(text.trim());
  };
  const handleChangeText = (text) => {
    textRef.current = text;
  };
  // Clears the input, or a hardware scanner would append its next code to this one.
  const handleSubmitEditing = ({ nativeEvent }) => {
    submitCode(nativeEvent.text);
    textRef.current = "";
    inputRef.current.clear();
  };

  return (
    <>
      <TextField
        ref={inputRef}
        label="Code"
        autoFocus
        enterKeyHint="search"
        submitBehavior="submit"
        blurOnSubmit={false}
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmitEditing}
        {...VERBATIM_INPUT_PROPS}
      />
      <ButtonRow>
        <ActionButton variant="secondary" label="Cancel" onPress={onClose} />
        <ActionButton
          label="Look up"
          onPress={() => submitCode(textRef.current)}
        />
      </ButtonRow>
    </>
  );
};

export default CodeEntry;
