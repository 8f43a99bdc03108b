import {
  useNavigation,
  useNavigationState,
  useRoute,
} from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { SPACING, TOUCH_TARGET } from "../../constant/theme.js";
import AppText from "./AppText.js";
import HeaderBar from "./HeaderBar.js";
import IconButton from "./IconButton.js";

const TitleBar = ({ title, action }) => {
  const { t } = useTranslation("common");
  const { colors } = useTheme();
  const navigation = useNavigation();
  const route = useRoute();
  // canGoBack() is also true on every tab but the first, where no chevron belongs.
  const isPushed = useNavigationState(
    (state) => state.type === "stack" && state.routes[0].key !== route.key,
  );

  return (
    <HeaderBar
      backgroundColor={colors.header}
      statusBarStyle="light"
      style={styles.bar}
    >
      <View style={styles.side}>
        {isPushed && (
          <IconButton
            icon="chevron-back"
            label={t("back")}
            color={colors.onHeader}
            onPress={() => navigation.goBack()}
          />
        )}
      </View>
      <AppText
        variant="title"
        role="heading"
        centered
        color={colors.onHeader}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.side}>{action}</View>
    </HeaderBar>
  );
};

const styles = StyleSheet.create({
  bar: { padding: SPACING.tiny },
  side: { minWidth: TOUCH_TARGET },
  title: { flex: 1 },
});

export default TitleBar;
