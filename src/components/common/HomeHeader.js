import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider, useTheme } from "react-native-paper";
import { SPACING } from "../../constant/theme.js";
import NotificationBell from "../notifications/NotificationBell.js";
import AppText from "./AppText.js";
import HeaderBar from "./HeaderBar.js";
import InitialAvatar from "./InitialAvatar.js";

const HomeHeader = ({ name }) => {
  const { t } = useTranslation("common");
  const { colors } = useTheme();

  return (
    <>
      <HeaderBar
        backgroundColor={colors.surface}
        statusBarStyle="auto"
        style={styles.bar}
      >
        <InitialAvatar name={name} />
        <View style={styles.text}>
          <AppText variant="secondary" muted>
            {t("greeting")}
          </AppText>
          <AppText variant="section" role="heading" numberOfLines={1}>
            {name}
          </AppText>
        </View>
        <NotificationBell />
      </HeaderBar>
      <Divider />
    </>
  );
};

const styles = StyleSheet.create({
  bar: {
    gap: SPACING.medium,
    paddingVertical: SPACING.medium,
    paddingLeft: SPACING.large,
    paddingRight: SPACING.small,
  },
  text: { flex: 1 },
});

export default HomeHeader;
