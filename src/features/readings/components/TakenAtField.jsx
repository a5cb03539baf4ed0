import { useState } from "react";
import { useController } from "react-hook-form";
import CardSegment from "@shared/components/CardSegment";
import PropertyRow from "@shared/components/PropertyRow";
import { showMoment } from "@shared/rules/dates";
import TakenAtSheet from "./TakenAtSheet";

const TakenAtField = ({ control }) => {
  const {
    field: { value, onChange },
  } = useController({ control, name: "takenAt" });
  const [isOpen, setIsOpen] = useState(false);
  const selectTime = (takenAt) => {
    onChange(takenAt);
    setIsOpen(false);
  };
  return (
    <CardSegment isFirst isLast>
      <PropertyRow
        label="Taken"
        value={value ? showMoment(value) : "Now"}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TakenAtSheet
          takenAt={value}
          onSelect={selectTime}
          onClose={() => setIsOpen(false)}
        />
      )}
    </CardSegment>
  );
};

export default TakenAtField;
