import { useEffect, useEffectEvent, useRef } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useGoBackWhen } from "../../hooks/common/useGoBackWhen.js";
import DiscardChangesDialog from "./DiscardChangesDialog.js";
import RequestButton from "./RequestButton.js";
import ScreenFrame from "./ScreenFrame.js";

/**
 * The frame of a screen that is one form. It guards unsaved changes, and closes once `isSaved`.
 *
 * @param {object} props
 * @param {object} props.submission The result of useFormSubmit.
 * @param {string[]} props.trailingFields The form's last fields, which take no focus. When only
 *   they are invalid, the frame scrolls to its end to show their errors.
 */
const FormFrame = ({
  title,
  control,
  submission,
  isSaved,
  trailingFields,
  children,
}) => {
  const { t } = useTranslation("common");
  const scrollRef = useRef(null);
  const { errors, isDirty, submitCount } = useFormState({ control });

  const revealTrailingErrors = useEffectEvent(() => {
    const invalidFields = Object.keys(errors);
    if (
      invalidFields.length > 0 &&
      invalidFields.every((name) => trailingFields.includes(name))
    ) {
      scrollRef.current.scrollToEnd();
    }
  });

  useEffect(() => {
    revealTrailingErrors();
  }, [submitCount]);

  useGoBackWhen(isSaved);

  return (
    <ScreenFrame
      title={title}
      scrollRef={scrollRef}
      footer={
        <RequestButton
          label={t("save")}
          request={submission}
          onPress={submission.submit}
        />
      }
    >
      {children}
      <DiscardChangesDialog hasChanges={isDirty && !isSaved} />
    </ScreenFrame>
  );
};

export default FormFrame;
