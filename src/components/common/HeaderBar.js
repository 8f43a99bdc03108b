import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** A header row that paints behind the status bar and styles it while its screen is focused. */
const HeaderBar = ({ backgroundColor, statusBarStyle, style, children }) => {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <View style={{ backgroundColor, paddingTop: insets.top }}>
      {isFocused && <StatusBar style={statusBarStyle} />}
      <View style={[styles.row, style]}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", minHeight: 56 },
});

export default HeaderBar;
