import { Children } from "react";
import { View } from "react-native";
import CardSegment from "./CardSegment";
import GroupHeading from "./GroupHeading";

/** Renders its children as the rows of one card. */
const RowGroup = ({ heading, children }) => {
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <View>
      {heading ? <GroupHeading>{heading}</GroupHeading> : null}
      {rows.map((row, index) => (
        <CardSegment
          key={row.key}
          isFirst={index === 0}
          isLast={index === rows.length - 1}
        >
          {row}
        </CardSegment>
      ))}
    </View>
  );
};

export default RowGroup;
