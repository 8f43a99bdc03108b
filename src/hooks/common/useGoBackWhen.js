import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

/** Closes the screen once `isFinished` is true and no other screen covers it. */
export const useGoBackWhen = (isFinished) => {
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFinished && isFocused) navigation.goBack();
  }, [isFinished, isFocused, navigation]);
};
