import { useTranslation } from "react-i18next";
import { Linking, StyleSheet, View } from "react-native";
import { showToast } from "../../stores/toastStore.js";
import { formatPhone } from "../../utils/formatPhone.js";
import AppText from "../common/AppText.js";
import IconCircle from "../common/IconCircle.js";
import InitialAvatar from "../common/InitialAvatar.js";
import PressableRow from "../common/PressableRow.js";

/** The whole row dials `phone`. With no `phone`, as on a finished order, it is not pressable. */
const ContactRow = ({ name, detail, phone }) => {
  const { t } = useTranslation("orders");

  // openURL rejects on a tablet with no dialer.
  const callContact = () =>
    Linking.openURL(`tel:${phone}`).catch(() =>
      showToast({ tone: "red", title: t("contact.callFailed") }),
    );

  const callProps = phone && {
    onPress: callContact,
    "aria-label": [t("contact.call", { name }), detail, formatPhone(phone)]
      .filter(Boolean)
      .join(", "),
  };

  return (
    <PressableRow {...callProps}>
      <InitialAvatar name={name} />
      <View style={styles.text}>
        <AppText bold>{name}</AppText>
        {Boolean(detail) && (
          <AppText variant="secondary" muted>
            {detail}
          </AppText>
        )}
        {Boolean(phone) && (
          <AppText variant="secondary" tone="blue">
            {formatPhone(phone)}
          </AppText>
        )}
      </View>
      {Boolean(phone) && (
        <IconCircle icon="call-outline" tone="green" size={44} />
      )}
    </PressableRow>
  );
};

const styles = StyleSheet.create({
  text: { flex: 1 },
});

export default ContactRow;
