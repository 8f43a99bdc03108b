import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { useTranslation } from "react-i18next";
import { Modal, Portal, useTheme } from "react-native-paper";
import { RADIUS, SPACING } from "../../constant/theme.js";
import AppText from "./AppText.js";
import Button from "./Button.js";

/** The default of `actions` is a Cancel button. */
const DialogFrame = ({ visible, title, onDismiss, actions, children }) => {
  const { t } = useTranslation("common");
  const { colors } = useTheme();

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        {/* The modal fills its parent and ignores padding, so this view shrinks for it. */}
        <View style={styles.layer}>
          <Modal
            visible={visible}
            onDismiss={onDismiss}
            overlayAccessibilityLabel={t("dismiss")}
            contentContainerStyle={[
              styles.surface,
              {
                backgroundColor: colors.surface,
                borderColor: colors.outlineVariant,
              },
            ]}
          >
            <View
              role="dialog"
              aria-modal
              aria-label={title}
              style={styles.dialog}
            >
              <AppText
                variant="title"
                role="heading"
                aria-level={2}
                style={styles.inset}
              >
                {title}
              </AppText>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.inset, styles.content]}
              >
                {children}
              </ScrollView>
              <View style={[styles.inset, styles.actions]}>
                {actions ?? (
                  <Button
                    variant="text"
                    label={t("cancel")}
                    onPress={onDismiss}
                  />
                )}
              </View>
            </View>
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
};

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: "box-none" },
  surface: {
    alignSelf: "center",
    width: "90%",
    maxWidth: 420,
    maxHeight: "92%",
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  dialog: {
    flexShrink: 1,
    gap: SPACING.medium,
    paddingTop: 20,
    paddingBottom: SPACING.medium,
  },
  inset: { paddingHorizontal: 20 },
  content: { gap: SPACING.medium },
  actions: { gap: SPACING.tiny, paddingTop: SPACING.tiny },
});

export default DialogFrame;
