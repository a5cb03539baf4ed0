import { useMutation } from "@tanstack/react-query";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import Server from "lucide-react-native/icons/server";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useStore } from "zustand";
import UnsendableReadings from "@features/readings/components/UnsendableReadings";
import ActionButton from "@shared/components/ActionButton";
import Banner from "@shared/components/Banner";
import FormField from "@shared/components/FormField";
import IconButton from "@shared/components/IconButton";
import RecordRow from "@shared/components/RecordRow";
import RowGroup from "@shared/components/RowGroup";
import ScreenLayout from "@shared/components/ScreenLayout";
import ScrollBody from "@shared/components/ScrollBody";
import { VERBATIM_INPUT_PROPS } from "@shared/components/TextField";
import { useRuntime, useServer } from "@shared/hooks/runtime";
import { formatAddress } from "@shared/stores/serverStore";
import { signIn } from "../services/session";

const SignInScreen = () => {
  const runtime = useRuntime();
  const server = useServer();
  const { expiredUsername } = useStore(runtime.sessionStore);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: { username: expiredUsername ?? "", password: "" },
  });
  const { mutate, error, isPending } = useMutation({
    mutationFn: (credentials) => signIn(runtime, credentials),
  });
  const submitForm = () => handleSubmit((credentials) => mutate(credentials))();

  return (
    <ScreenLayout
      title="Sign in"
      onBack={runtime.serverStore.clearCurrentServer}
      footer={
        <>
          {error && <Banner>{error.message}</Banner>}
          <ActionButton
            label="Sign in"
            isBusy={isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <ScrollBody>
        <RowGroup>
          <RecordRow
            icon={Server}
            tone="amber"
            title={server.name}
            detail={formatAddress(server)}
          />
        </RowGroup>
        {expiredUsername ? (
          <Banner tone="amber">Your session has ended.</Banner>
        ) : null}
        <FormField
          control={control}
          name="username"
          label="Username"
          autoComplete="username"
          autoFocus={!expiredUsername}
          enterKeyHint="next"
          onSubmitEditing={() => setFocus("password")}
          {...VERBATIM_INPUT_PROPS}
        />
        <FormField
          control={control}
          name="password"
          label="Password"
          autoComplete="current-password"
          secureTextEntry={!isPasswordVisible}
          enterKeyHint="go"
          onSubmitEditing={submitForm}
          trailing={
            <IconButton
              label={
                isPasswordVisible ? "Hide what is typed" : "Show what is typed"
              }
              icon={isPasswordVisible ? EyeOff : Eye}
              tone="muted"
              onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            />
          }
          {...VERBATIM_INPUT_PROPS}
        />
        <UnsendableReadings />
      </ScrollBody>
    </ScreenLayout>
  );
};

export default SignInScreen;
