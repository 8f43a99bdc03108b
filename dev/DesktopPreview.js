import { StyleSheet, View } from "react-native";

// The app runs in an iframe so that its window, dialogs and breakpoints are those of a phone.
const FRAME_STYLE = {
  width: 390,
  height: "min(844px, 100vh - 52px)",
  border: "10px solid #10161d",
  borderRadius: 32,
  boxShadow: "0 12px 40px #10161d55",
};

const DesktopPreview = () => (
  <View style={styles.page}>
    <iframe title="LabPalam" src={window.location.href} style={FRAME_STYLE} />
  </View>
);

export default DesktopPreview;

const styles = StyleSheet.create({
  page: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 32,
    backgroundColor: "#dde4ec",
  },
});
