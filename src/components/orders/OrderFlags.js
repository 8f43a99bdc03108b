import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  PRIORITY_APPEARANCE,
  TEMPERATURE_APPEARANCE,
} from "../../constant/appearance.js";
import { SPACING } from "../../constant/theme.js";
import Pill from "../common/Pill.js";

/** `order` may also be an offer. Renders nothing when there is nothing to flag. */
const OrderFlags = ({ order: { priority, tempSensitive }, large }) => {
  const { t } = useTranslation("orders");
  const isRoutine = priority === "routine";
  if (isRoutine && !tempSensitive) return null;

  return (
    <View style={styles.flags}>
      {!isRoutine && (
        <Pill
          large={large}
          label={t(`priorities.${priority}`)}
          {...PRIORITY_APPEARANCE[priority]}
        />
      )}
      {tempSensitive && (
        <Pill
          large={large}
          label={t("tempSensitive")}
          {...TEMPERATURE_APPEARANCE}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  flags: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.small },
});

export default OrderFlags;
