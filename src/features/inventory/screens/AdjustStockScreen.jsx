import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useLots } from "@features/lots/services/useLots";
import MutationForm from "@shared/components/MutationForm";
import SelectField from "@shared/components/SelectField";
import PropertyRow from "@shared/components/PropertyRow";
import FormField from "@shared/components/FormField";
import NumberField from "@shared/components/NumberField";
import RowGroup from "@shared/components/RowGroup";
import { parseDecimal, showQuantity } from "@shared/rules/numbers";
import {
  addQuantities,
  ADJUSTMENT_REASONS,
  adjustmentForm,
} from "@shared/rules/stock";
import { dotted } from "@shared/rules/text";
import { getAmbiguityHint } from "@shared/utils/ambiguityHint";
import { useAdjustStock, useItem } from "../services/useItems";

const REASON_OPTIONS = [
  ["", "Choose, or type below"],
  ...ADJUSTMENT_REASONS.map((reason) => [reason, reason]),
];

const AdjustStockScreen = ({ route }) => {
  const { id } = route.params;
  const { data: item } = useItem(id);
  const lots = useLots({ itemId: id }).data ?? [];
  const [lotId, setLotId] = useState("");
  const form = useForm({
    defaultValues: { delta: "", reason: "" },
    resolver: zodResolver(adjustmentForm),
  });
  const { control, setValue } = form;
  const formValues = useWatch({ control });
  const delta = parseDecimal(formValues.delta).value ?? 0;
  const formatQuantity = (quantity) => showQuantity(quantity, item.unit);

  return (
    <MutationForm
      title="Adjust stock"
      subtitle={item.name}
      recordName="adjustment"
      form={form}
      mutation={useAdjustStock()}
      buildRequest={(values) => ({
        ...values,
        itemId: id,
        lotId: lotId || null,
      })}
      formatResponse={(adjustment) =>
        dotted(formatQuantity(adjustment.delta), adjustment.reason)
      }
    >
      <FormField
        as={NumberField}
        control={control}
        name="delta"
        label="Change"
        secondaryLabel="± removes"
        unit={item.unit}
        hint={getAmbiguityHint(formValues.delta)}
        isSigned
        autoFocus
      />
      <RowGroup>
        <PropertyRow label="On hand now" value={formatQuantity(item.onHand)} />
        <PropertyRow
          label="After saving"
          value={formatQuantity(addQuantities(item.onHand, delta))}
        />
      </RowGroup>
      <SelectField
        label="Usual reasons"
        options={REASON_OPTIONS}
        value={
          ADJUSTMENT_REASONS.includes(formValues.reason)
            ? formValues.reason
            : ""
        }
        onChange={(reason) =>
          setValue("reason", reason, {
            shouldDirty: true,
            shouldValidate: reason !== "",
          })
        }
      />
      <FormField control={control} name="reason" label="Reason" />
      {lots.length > 0 && (
        <SelectField
          label="Lot"
          options={[
            ["", delta < 0 ? "Oldest stock first" : "No lot"],
            ...lots.map((lot) => [
              lot.id,
              dotted(lot.code, formatQuantity(lot.quantity)),
            ]),
          ]}
          value={lotId}
          onChange={setLotId}
        />
      )}
    </MutationForm>
  );
};

export default AdjustStockScreen;
