import ActionButton from "@shared/components/ActionButton";
import Banner from "@shared/components/Banner";
import FormField from "@shared/components/FormField";
import ScreenLayout from "@shared/components/ScreenLayout";
import ScrollBody from "@shared/components/ScrollBody";
import UnsavedGuard from "@shared/components/UnsavedGuard";
import { useReadingForm } from "../hooks/useReadingForm";
import MeasurementField from "./MeasurementField";
import TakenAtField from "./TakenAtField";

/** `tankLabel` names the tank and batch. `lastValues` are shown beside the fields. */
const ReadingForm = ({ title, reading, tankLabel, lastValues, onSaved }) => {
  const {
    form: { control, setFocus },
    submitForm,
    isSaved,
    storageError,
  } = useReadingForm({ reading, tankLabel, onSaved });
  const getFieldProps = (name, nextName) => ({
    control,
    name,
    lastValue: lastValues?.[name],
    onSubmitEditing: () => setFocus(nextName),
  });

  return (
    <ScreenLayout
      title={title}
      subtitle={tankLabel}
      footer={
        <>
          {storageError ? <Banner>{storageError}</Banner> : null}
          <ActionButton label="Save reading" onPress={submitForm} />
        </>
      }
    >
      <ScrollBody>
        <MeasurementField
          {...getFieldProps("gravitySG", "temperatureC")}
          autoFocus
        />
        <MeasurementField {...getFieldProps("temperatureC", "pH")} isSigned />
        <MeasurementField {...getFieldProps("pH", "note")} />
        <TakenAtField control={control} />
        <FormField control={control} name="note" label="Note" />
      </ScrollBody>
      <UnsavedGuard control={control} recordName="reading" isSaved={isSaved} />
    </ScreenLayout>
  );
};

export default ReadingForm;
