import { useWatch } from "react-hook-form";
import { useDebounce } from "use-debounce";
import FormField from "@shared/components/FormField";
import NumberField from "@shared/components/NumberField";
import { useUnits } from "@shared/hooks/runtime";
import { isFarFromLast, MEASURES, parseMeasure } from "@shared/rules/readings";
import { SCALES, scalesFor, showWithUnit } from "@shared/rules/units";

// Avoids a hint for a partial input, such as 1.0 while typing 1.048.
const HINT_DELAY_MS = 500;

/** Returns the gravity in °P if `text` is a plain SG value, and otherwise the parsed SG. */
const formatGravityPreview = (text, sg, scale) =>
  scale === SCALES.sg && /^\s*[01]?(\.|$)/.test(text)
    ? showWithUnit(SCALES.plato, sg)
    : `${SCALES.sg.show(sg)} SG`;

const MeasurementField = ({ control, name, lastValue, ...inputProps }) => {
  const units = useUnits();
  const scale = scalesFor(units)[name];
  const text = useWatch({ control, name });
  const { value } = parseMeasure(name, text, units);
  const isOutlier = isFarFromLast(name, value, lastValue);
  const [isDebouncedOutlier] = useDebounce(isOutlier, HINT_DELAY_MS);

  return (
    <FormField
      as={NumberField}
      control={control}
      name={name}
      label={MEASURES[name].label}
      unit={scale.symbol}
      secondaryLabel={
        lastValue == null ? scale.symbol : `Last ${scale.show(lastValue)}`
      }
      badge={
        name === "gravitySG" &&
        value != null && { label: formatGravityPreview(text, value, scale) }
      }
      hint={
        isOutlier &&
        isDebouncedOutlier &&
        "That is far from the last reading. Check it before you save."
      }
      {...inputProps}
    />
  );
};

export default MeasurementField;
