import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { StyleSheet, View } from "react-native";
import { space } from "@shared/theme/tokens";
import IconButton from "./IconButton";
import ThemedText from "./ThemedText";

const TitleBar = ({ title, subtitle, isLarge, onBack, trailing }) => (
  <View style={styles.bar}>
    {onBack && (
      <IconButton
        label="Back"
        icon={ChevronLeft}
        onPress={onBack}
        style={styles.back}
      />
    )}
    <View style={styles.content}>
      <View style={[styles.titles, isLarge && styles.subtitleAbove]}>
        <ThemedText
          role="heading"
          variant={isLarge ? "title" : "heading"}
          numberOfLines={2}
        >
          {title}
        </ThemedText>
        {subtitle ? (
          <ThemedText variant="detail" tone="muted" numberOfLines={2}>
            {subtitle}
          </ThemedText>
        ) : null}
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  </View>
);

export default TitleBar;

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 72,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
  },
  back: { marginLeft: -space.md },
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.sm,
  },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: "52%" },
  subtitleAbove: { flexDirection: "column-reverse" },
  trailing: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    maxWidth: "100%",
  },
});
