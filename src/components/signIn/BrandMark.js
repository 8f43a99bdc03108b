import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import logo from "../../assets/logo.png";
import { SPACING } from "../../constant/theme.js";
import AppText from "../common/AppText.js";

const MIN_HEIGHTS = { name: 48, logo: 150, tagline: 220 };

/** Fills the space above the form, and drops the parts that no longer fit when the keyboard opens. */
const BrandMark = () => {
  const { t } = useTranslation("signIn");
  const { colors } = useTheme();
  const [height, setHeight] = useState(Infinity);

  return (
    <View
      style={styles.brand}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      {height >= MIN_HEIGHTS.logo && (
        <Image aria-hidden source={logo} style={styles.logo} />
      )}
      {height >= MIN_HEIGHTS.name && (
        <AppText variant="display" color={colors.onHeader}>
          {t("appName")}
        </AppText>
      )}
      {height >= MIN_HEIGHTS.tagline && (
        <AppText centered color={colors.onHeader}>
          {t("tagline")}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  brand: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    paddingHorizontal: SPACING.huge,
  },
  logo: { width: 96, height: 96 },
});

export default BrandMark;
