import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACING } from "../../constant/theme.js";
import ConnectivityBanner from "./ConnectivityBanner.js";
import PullToRefresh from "./PullToRefresh.js";
import TitleBar from "./TitleBar.js";

/** `header` replaces the title bar. `footer` stays above the keyboard and the home indicator. */
const ScreenFrame = ({
  title,
  headerAction,
  header,
  footer,
  scroll = true,
  scrollRef,
  onRefresh,
  children,
}) => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;

  // An edge-to-edge Android window is not resized for the keyboard, so both platforms pad.
  // The keyboard covers the bottom inset, which the offset takes back.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      {header ?? <TitleBar title={title} action={headerAction} />}
      <ConnectivityBanner />
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
          style={styles.fill}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && (
        <View
          style={[
            styles.footer,
            {
              backgroundColor: colors.surface,
              borderColor: colors.outlineVariant,
            },
          ]}
        >
          {footer}
        </View>
      )}
      <View
        style={{
          height: bottomInset,
          backgroundColor: footer ? colors.surface : colors.background,
        }}
      />
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.medium, padding: SPACING.large },
  footer: {
    gap: SPACING.small,
    paddingHorizontal: SPACING.large,
    paddingVertical: SPACING.medium,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});

export default ScreenFrame;
