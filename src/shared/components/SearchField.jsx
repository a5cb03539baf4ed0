import Search from "lucide-react-native/icons/search";
import { useDebouncedCallback } from "use-debounce";
import TextField, { VERBATIM_INPUT_PROPS } from "./TextField";

/** Returns a list's `empty` prop for a search without results. */
export const buildNoMatchState = (text) => ({
  icon: Search,
  message: `Nothing matches “${text}”.`,
});

const SearchField = ({ label, onSearch }) => {
  const handleChangeText = useDebouncedCallback(
    (text) => onSearch(text.trim() || undefined),
    200,
  );
  return (
    <TextField
      label={label}
      placeholder={label}
      icon={Search}
      inputMode="search"
      maxLength={100}
      onChangeText={handleChangeText}
      {...VERBATIM_INPUT_PROPS}
    />
  );
};

export default SearchField;
