import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { SPACING, TOUCH_TARGET } from "../../constant/theme.js";
import AppText from "../common/AppText.js";
import Button from "../common/Button.js";
import Card from "../common/Card.js";
import FormSwitchRow from "../common/FormSwitchRow.js";
import FormTextField from "../common/FormTextField.js";
import IconButton from "../common/IconButton.js";
import QuantityField from "./QuantityField.js";
import SampleTypeField from "./SampleTypeField.js";
import ScanTubesButton from "./ScanTubesButton.js";
import TubeListField from "./TubeListField.js";

const SampleLineCard = ({ form, lineIndex, onRemove }) => {
  const { t } = useTranslation("orders");
  const { control } = form;
  const path = `lines.${lineIndex}`;
  const number = lineIndex + 1;
  const [hasInitialHandling] = useState(() =>
    Boolean(form.getValues(`${path}.handling`)),
  );
  const [isHandlingVisible, setIsHandlingVisible] =
    useState(hasInitialHandling);

  return (
    <Card
      role="group"
      aria-label={t("form.lineTitle", { number })}
      style={styles.card}
    >
      <View style={styles.heading}>
        <AppText bold role="heading" aria-level={2}>
          {t("form.lineTitle", { number })}
        </AppText>
        {onRemove && (
          <IconButton
            icon="close-outline"
            label={t("form.removeLine", { number })}
            onPress={() => onRemove(lineIndex)}
          />
        )}
      </View>
      <SampleTypeField form={form} path={path} />
      <QuantityField control={control} name={`${path}.quantity`} />
      <FormSwitchRow
        control={control}
        name={`${path}.tempSensitive`}
        label={t("tempSensitive")}
      />
      {isHandlingVisible && (
        <FormTextField
          control={control}
          name={`${path}.handling`}
          label={t("form.handling")}
          hint={t("form.handlingHint")}
          autoFocus={!hasInitialHandling}
          multiline
        />
      )}
      <TubeListField control={control} name={`${path}.barcodes`} />
      <Divider />
      <View style={styles.actions}>
        {!isHandlingVisible && (
          <Button
            variant="text"
            icon="create-outline"
            label={t("form.addHandling")}
            onPress={() => setIsHandlingVisible(true)}
          />
        )}
        <ScanTubesButton form={form} lineIndex={lineIndex} />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.small, paddingVertical: SPACING.tiny },
  heading: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    minHeight: TOUCH_TARGET,
    marginRight: -SPACING.medium,
    marginBottom: -SPACING.small,
  },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-around",
    marginTop: -SPACING.tiny,
  },
});

export default memo(SampleLineCard);
