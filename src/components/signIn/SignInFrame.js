import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACING } from "../../constant/theme.js";
import AppText from "../common/AppText.js";
import HeaderBar from "../common/HeaderBar.js";
import BrandMark from "./BrandMark.js";

const SignInFrame = ({ topBar, title, footer, children }) => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.screen, { backgroundColor: colors.header }]}
    >
      <HeaderBar
        backgroundColor={colors.header}
        statusBarStyle="light"
        style={styles.topBar}
      >
        {topBar}
      </HeaderBar>
      <BrandMark />
      <View
        style={[
          styles.sheet,
          { backgroundColor: colors.surface, paddingBottom: insets.bottom },
        ]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          {children}
        </ScrollView>
        <View style={styles.footer}>{footer}</View>
      </View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  topBar: { padding: SPACING.tiny },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: SPACING.huge,
    borderTopRightRadius: SPACING.huge,
  },
  content: {
    gap: SPACING.medium,
    paddingHorizontal: SPACING.huge,
    paddingTop: SPACING.huge,
  },
  footer: {
    gap: SPACING.tiny,
    paddingHorizontal: SPACING.huge,
    paddingVertical: SPACING.large,
  },
});

export default SignInFrame;
