import { useState } from "react";
import { RefreshControl } from "react-native";
import { useTheme } from "react-native-paper";

/** Spins only for the user's own pull, not for background refetches. */
const PullToRefresh = ({ onRefresh, ...scrollViewProps }) => {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refreshContent = async () => {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  };

  // On Android, ScrollView passes its style and itself as `children` to its refresh control.
  return (
    <RefreshControl
      {...scrollViewProps}
      refreshing={isRefreshing}
      onRefresh={refreshContent}
      colors={[colors.primary]}
      tintColor={colors.primary}
      progressBackgroundColor={colors.surface}
    />
  );
};

export default PullToRefresh;
