import { useMutation } from "@tanstack/react-query";
import Server from "lucide-react-native/icons/server";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { Image, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import logo from "@shared/assets/mark.png";
import ActionButton from "@shared/components/ActionButton";
import Banner from "@shared/components/Banner";
import IconButton from "@shared/components/IconButton";
import RecordRow from "@shared/components/RecordRow";
import RowGroup from "@shared/components/RowGroup";
import ScreenLayout from "@shared/components/ScreenLayout";
import ScrollBody from "@shared/components/ScrollBody";
import TextField, { VERBATIM_INPUT_PROPS } from "@shared/components/TextField";
import { useRuntime } from "@shared/hooks/runtime";
import { dotted } from "@shared/rules/text";
import { formatAddress } from "@shared/stores/serverStore";
import { space } from "@shared/theme/tokens";
import DiscoveryStatus from "../components/DiscoveryStatus";
import { useDiscovery } from "../hooks/useDiscovery";
import { findServer } from "../services/findServer";
import { parseAddress } from "../utils/address";

const ConnectScreen = () => {
  const { httpClient, serverStore } = useRuntime();
  const { savedServers } = useStore(serverStore);
  const { discoveredServers, hasTimedOut, isPermissionDenied } = useDiscovery();
  const [input, setInput] = useState({ text: "" });
  const { mutate, error, isPending, reset } = useMutation({
    mutationFn: ({ addresses, source }) =>
      findServer(httpClient, addresses, { source, isPermissionDenied }),
  });

  const connectToServer = (addresses, source) =>
    mutate({ addresses, source }, { onSuccess: serverStore.setCurrentServer });
  const submitAddress = () => {
    try {
      connectToServer(parseAddress(input.text), "manual");
    } catch ({ message }) {
      reset();
      setInput({ ...input, errorMessage: message });
    }
  };

  return (
    <ScreenLayout
      isRoot
      title="Connect"
      subtitle="Zwickel"
      trailing={<Image aria-hidden source={logo} style={styles.logo} />}
      footer={
        <>
          {error && <Banner>{error.message}</Banner>}
          {error?.hint && <Banner tone="amber">{error.hint}</Banner>}
          <TextField
            label="Enter address"
            placeholder="Name or IP address"
            inputMode="url"
            enterKeyHint="go"
            value={input.text}
            error={input.errorMessage}
            onChangeText={(text) => setInput({ text })}
            onSubmitEditing={submitAddress}
            {...VERBATIM_INPUT_PROPS}
          />
          <ActionButton
            label="Connect"
            isBusy={isPending}
            onPress={submitAddress}
          />
        </>
      }
    >
      <ScrollBody>
        <RowGroup heading="On this network">
          {discoveredServers.length === 0 && (
            <DiscoveryStatus
              hasTimedOut={hasTimedOut}
              isPermissionDenied={isPermissionDenied}
            />
          )}
          {discoveredServers.map(({ name, addresses }) => (
            <RecordRow
              key={name}
              icon={Server}
              tone="green"
              title={name}
              detail={formatAddress(addresses[0])}
              onPress={() => connectToServer(addresses, "discovered")}
            />
          ))}
        </RowGroup>
        <RowGroup heading="Saved servers">
          {savedServers.map((server) => (
            <View key={server.id} style={styles.savedRow}>
              <View style={styles.fill}>
                <RecordRow
                  icon={Server}
                  title={server.name}
                  detail={dotted(
                    formatAddress(server),
                    server.isPrivateNetwork && "private network",
                  )}
                  onPress={() => connectToServer([server], server.source)}
                />
              </View>
              <IconButton
                label={`Forget ${formatAddress(server)}`}
                icon={Trash}
                tone="muted"
                onPress={() => serverStore.removeServer(server.id)}
              />
            </View>
          ))}
        </RowGroup>
      </ScrollBody>
    </ScreenLayout>
  );
};

export default ConnectScreen;

const styles = StyleSheet.create({
  logo: { width: 48, height: 48 },
  savedRow: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: space.sm,
  },
  fill: { flex: 1 },
});
