import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { RADIUS, SPACING } from "../../constant/theme.js";
import Icon from "../common/Icon.js";

const RATINGS = [1, 2, 3, 4, 5];

const StarPicker = ({ label, value, disabled, onChange }) => {
  const { t } = useTranslation("orders");

  return (
    <View role="radiogroup" aria-label={label} style={styles.stars}>
      {RATINGS.map((rating) => (
        <TouchableRipple
          key={rating}
          borderless
          role="radio"
          aria-label={t("rating.stars", { count: rating })}
          aria-checked={rating === value}
          disabled={disabled}
          onPress={() => onChange(rating)}
          style={styles.star}
        >
          {rating <= value ? (
            <Icon name="star" size={36} tone="amber" />
          ) : (
            <Icon name="star-outline" size={36} />
          )}
        </TouchableRipple>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  stars: {
    flexDirection: "row",
    justifyContent: "center",
    marginVertical: -SPACING.tiny,
  },
  star: { padding: SPACING.small, borderRadius: RADIUS.round },
});

export default StarPicker;
