import Beer from "lucide-react-native/icons/beer";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import ScanLine from "lucide-react-native/icons/scan-line";
import Sun from "lucide-react-native/icons/sun";
import { StyleSheet, View } from "react-native";
import { useQueueBadge } from "@features/readings/hooks/useQueue";
import Tappable from "@shared/components/Tappable";
import ThemedText from "@shared/components/ThemedText";
import { colors, radii, space } from "@shared/theme/tokens";

const ICONS = { Today: Sun, Batches: Beer, Scan: ScanLine, More: Ellipsis };

const LabelledTabBar = ({ state, navigation, insets }) => {
  const queueBadge = useQueueBadge();
  return (
    <View
      role="tablist"
      style={[styles.tabBar, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map(({ key, name }, index) => {
        const Icon = ICONS[name];
        const isSelected = index === state.index;
        const tone = isSelected ? "text" : "muted";
        const badge = name === "More" ? queueBadge : null;
        const selectTab = () => {
          navigation.emit({
            type: "tabPress",
            target: key,
            canPreventDefault: true,
          });
          if (!isSelected) navigation.navigate(name);
        };
        return (
          <Tappable
            key={key}
            role="tab"
            aria-selected={isSelected}
            aria-label={badge ? `${name}, ${badge.label}` : name}
            onPress={selectTab}
            style={styles.tab}
          >
            <Icon size={24} color={colors[tone]} />
            <ThemedText
              variant="small"
              tone={tone}
              maxFontSizeMultiplier={1.4}
              numberOfLines={1}
            >
              {name}
            </ThemedText>
            {badge && (
              <View
                style={[styles.badge, { backgroundColor: colors[badge.tone] }]}
              >
                <ThemedText
                  variant="tag"
                  tone="onPrimary"
                  maxFontSizeMultiplier={1.4}
                >
                  {badge.shortLabel}
                </ThemedText>
              </View>
            )}
          </Tappable>
        );
      })}
    </View>
  );
};

export default LabelledTabBar;

const styles = StyleSheet.create({
  tabBar: {
    flexDirection: "row",
    justifyContent: "center",
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.background,
  },
  tab: {
    flex: 1,
    maxWidth: 160,
    alignItems: "center",
    gap: 2,
    paddingVertical: space.md,
  },
  badge: {
    position: "absolute",
    top: 6,
    left: "56%",
    minWidth: 18,
    alignItems: "center",
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radii.pill,
  },
});
