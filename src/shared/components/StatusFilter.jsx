import { showState } from "@shared/rules/text";
import SelectField from "./SelectField";

/** Selects one of `statuses`. `onChange(undefined)` means all. */
const StatusFilter = ({ statuses, value = "", onChange }) => (
  <SelectField
    label="Status"
    options={[
      ["", "All"],
      ...statuses.map((status) => [status, showState(status)]),
    ]}
    value={value}
    onChange={(status) => onChange(status || undefined)}
  />
);

export default StatusFilter;
