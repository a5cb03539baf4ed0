import { useController } from "react-hook-form";
import TextField from "./TextField";

/** Binds a TextField, or the component passed in `as`, to the form field `name`. */
const FormField = ({ as: Field = TextField, control, name, ...props }) => {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
};

export default FormField;
