import { useNavigation } from "@react-navigation/native";

/** Returns a function that opens `path` of the server's web interface in the app. */
export const useOpenFullInterface = () => {
  const navigation = useNavigation();
  return (path) => navigation.navigate("FullInterface", { path });
};
