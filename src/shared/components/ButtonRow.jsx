import { StyleSheet, View } from "react-native";
import { space } from "@shared/theme/tokens";

/** Lays buttons out in a row, and wraps them when their labels need the width. */
const ButtonRow = ({ children }) => <View style={styles.row}>{children}</View>;

export default ButtonRow;

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
});
