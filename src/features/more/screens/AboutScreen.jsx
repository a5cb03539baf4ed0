import { Image, StyleSheet } from "react-native";
import logo from "@shared/assets/mark.png";
import Card from "@shared/components/Card";
import PropertyRow from "@shared/components/PropertyRow";
import RowGroup from "@shared/components/RowGroup";
import ScreenLayout from "@shared/components/ScreenLayout";
import ScrollBody from "@shared/components/ScrollBody";
import ThemedText from "@shared/components/ThemedText";
import { useServer } from "@shared/hooks/runtime";
import { formatAddress } from "@shared/stores/serverStore";
import { space } from "@shared/theme/tokens";
import config from "../../../../app.json";

const AboutScreen = () => {
  const server = useServer();
  return (
    <ScreenLayout title="About">
      <ScrollBody tabIndex={0}>
        <Card style={styles.card}>
          <Image aria-hidden source={logo} style={styles.logo} />
          <ThemedText variant="title">Zwickel</ThemedText>
          <ThemedText tone="muted" style={styles.centred}>
            Named after the sample valve on a tank. It talks to your brewery’s
            server and to no one else: no account, no cloud and no tracking.
          </ThemedText>
        </Card>
        <RowGroup>
          <PropertyRow label="Version" value={config.expo.version} />
          <PropertyRow label="Server" value={server.name} />
          <PropertyRow label="Address" value={formatAddress(server)} />
        </RowGroup>
        <ThemedText variant="small" tone="muted" style={styles.centred}>
          With Noto Sans (SIL Open Font License), Lucide icons (ISC) and
          ZXing-C++ (Apache 2.0).
        </ThemedText>
      </ScrollBody>
    </ScreenLayout>
  );
};

export default AboutScreen;

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: space.sm, padding: space.lg },
  logo: { width: 88, height: 88 },
  centred: { textAlign: "center" },
});
