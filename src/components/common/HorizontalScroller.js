import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import Icon from "./Icon.js";

/** Shows a chevron while there is more to the right, since the last visible item may fit exactly. */
const HorizontalScroller = ({ children }) => {
  const { colors } = useTheme();
  const [viewportWidth, setViewportWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const [scrollOffset, setScrollOffset] = useState(0);
  const hasMoreContent = contentWidth - viewportWidth - scrollOffset > 1;

  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) =>
          setViewportWidth(nativeEvent.layout.width)
        }
        onContentSizeChange={(width) => setContentWidth(width)}
        onScroll={({ nativeEvent }) =>
          setScrollOffset(nativeEvent.contentOffset.x)
        }
      >
        {children}
      </ScrollView>
      {hasMoreContent && (
        <View style={[styles.chevron, { backgroundColor: colors.surface }]}>
          <Icon
            name="chevron-forward"
            size={18}
            color={colors.onSurfaceVariant}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  chevron: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    justifyContent: "center",
    pointerEvents: "none",
  },
});

export default HorizontalScroller;
