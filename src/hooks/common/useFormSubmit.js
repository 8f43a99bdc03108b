import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";
import { isShownOnFields, setServerErrors } from "../../utils/formErrors.js";

/**
 * `submit` validates `form`, then calls `mutationFn(values)`. Field errors from the server are set
 * on the form; any other failure is returned as `error`, for an ErrorNotice.
 */
export const useFormSubmit = ({
  form,
  mutationFn,
  onSuccess,
  onError,
  onInvalid,
}) => {
  // A second tap can arrive before `isPending` has rendered.
  const isSubmitting = useRef(false);

  const mutation = useMutation({
    mutationFn: (values) => mutationFn(values),
    onSuccess,
    onError: (error, values) => {
      setServerErrors(form, error);
      return onError?.(error, values);
    },
    onSettled: () => {
      isSubmitting.current = false;
    },
  });

  const submitValues = (values) => {
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    mutation.mutate(values);
  };

  return {
    submit: () => form.handleSubmit(submitValues, onInvalid)(),
    isPending: mutation.isPending,
    error: isShownOnFields(form, mutation.error) ? null : mutation.error,
  };
};
