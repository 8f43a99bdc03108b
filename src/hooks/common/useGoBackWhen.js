import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

/** Closes the screen once `isFinished` is true, unless the user has already left it. */
export function useGoBackWhen(isFinished) {
  const navigation = useNavigation();

  useEffect(() => {
    if (isFinished && navigation.isFocused()) navigation.goBack();
  }, [isFinished, navigation]);
}
