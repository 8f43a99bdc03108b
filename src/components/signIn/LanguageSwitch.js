import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { TouchableRipple, useTheme } from "react-native-paper";
import { LANGUAGE_OPTIONS } from "../../constant/languages.js";
import { RADIUS, SPACING, TOUCH_TARGET } from "../../constant/theme.js";
import { saveLanguage } from "../../services/languageService.js";
import AppText from "../common/AppText.js";

const LanguageSwitch = () => {
  const { t, i18n } = useTranslation("common");
  const { colors } = useTheme();

  return (
    <View role="radiogroup" aria-label={t("language")} style={styles.options}>
      {LANGUAGE_OPTIONS.map(({ value, label }) => {
        const isSelected = value === i18n.language;
        return (
          <TouchableRipple
            key={value}
            borderless
            role="radio"
            aria-checked={isSelected}
            onPress={() => saveLanguage(value)}
            style={styles.option}
          >
            <View
              style={[
                styles.pill,
                isSelected && { backgroundColor: colors.onHeader },
              ]}
            >
              <AppText
                variant="secondary"
                bold
                color={isSelected ? colors.header : colors.onHeader}
              >
                {label}
              </AppText>
            </View>
          </TouchableRipple>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  options: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
  },
  option: {
    minHeight: TOUCH_TARGET,
    justifyContent: "center",
    borderRadius: RADIUS.round,
  },
  pill: {
    marginHorizontal: SPACING.tiny,
    paddingHorizontal: SPACING.large,
    paddingVertical: 6,
    borderRadius: RADIUS.round,
  },
});

export default LanguageSwitch;
