import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Tappable from "@shared/components/Tappable";
import ThemedText from "@shared/components/ThemedText";
import { useSections } from "@shared/hooks/useSections";
import { colors, radii, space } from "@shared/theme/tokens";

const SectionTiles = () => {
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      {useSections().map(({ name, icon: Icon }) => (
        <Tappable
          key={name}
          onPress={() => navigation.navigate(name)}
          style={styles.section}
        >
          <View style={styles.tile}>
            <Icon size={24} color={colors.text} />
          </View>
          <ThemedText variant="small" style={styles.name}>
            {name}
          </ThemedText>
        </Tappable>
      ))}
    </View>
  );
};

export default memo(SectionTiles);

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: space.sm,
    marginHorizontal: -space.xs,
  },
  section: { flexGrow: 1, minWidth: "19.5%", gap: space.xs },
  tile: {
    height: 58,
    alignItems: "center",
    justifyContent: "center",
    marginHorizontal: space.xs,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  name: { textAlign: "center" },
});
