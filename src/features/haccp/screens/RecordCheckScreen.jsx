import { zodResolver } from "@hookform/resolvers/zod";
import { useMemo } from "react";
import { useForm, useWatch } from "react-hook-form";
import MutationForm from "@shared/components/MutationForm";
import FormField from "@shared/components/FormField";
import NumberField from "@shared/components/NumberField";
import QueryFallback from "@shared/components/QueryFallback";
import RecordRow from "@shared/components/RecordRow";
import RowGroup from "@shared/components/RowGroup";
import ScreenLayout from "@shared/components/ScreenLayout";
import {
  haccpCheckForm,
  passesLimits,
  showLimits,
  verdictBadge,
} from "@shared/rules/haccp";
import { parseDecimal } from "@shared/rules/numbers";
import { checkRow } from "@shared/rules/rows";
import { getAmbiguityHint } from "@shared/utils/ambiguityHint";
import { useRecordCheck, useControlPoint } from "../services/useHaccp";

const CheckForm = ({ point }) => {
  const resolver = useMemo(() => zodResolver(haccpCheckForm(point)), [point]);
  const form = useForm({
    defaultValues: { value: "", correctiveAction: "" },
    resolver,
  });
  const { control } = form;
  const formValues = useWatch({ control });
  const { value } = parseDecimal(formValues.value);
  const passed = value == null ? null : passesLimits(point, value);

  return (
    <MutationForm
      title="Record check"
      subtitle={point.name}
      recordName="check"
      form={form}
      mutation={useRecordCheck()}
      buildRequest={(values) => ({ ...values, pointId: point.id })}
      formatResponse={(record) => checkRow(record).title}
    >
      <FormField
        as={NumberField}
        control={control}
        name="value"
        label="Measured value"
        secondaryLabel={showLimits(point)}
        unit={point.unit}
        badge={passed !== null && verdictBadge(passed)}
        hint={getAmbiguityHint(formValues.value)}
        isSigned
        autoFocus
      />
      {(passed === false || formValues.correctiveAction !== "") && (
        <FormField
          control={control}
          name="correctiveAction"
          label="Corrective action"
          placeholder="What did you do about it?"
          multiline
        />
      )}
      <RowGroup heading="Last check">
        {point.lastRecord && <RecordRow {...checkRow(point.lastRecord)} />}
      </RowGroup>
    </MutationForm>
  );
};

const RecordCheckScreen = ({ route }) => {
  const query = useControlPoint(route.params.id);
  return query.data ? (
    <CheckForm point={query.data} />
  ) : (
    <ScreenLayout title="Record check">
      <QueryFallback query={query} />
    </ScreenLayout>
  );
};

export default RecordCheckScreen;
