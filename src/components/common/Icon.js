// Not @expo/vector-icons: with that installed, Paper adds its 1.3 MB Material font to the bundle.
import { Ionicons } from "@react-native-vector-icons/ionicons/static";
import { useTheme } from "react-native-paper";

/** Decorative: the text or `aria-label` beside it carries the meaning. */
const Icon = ({ name, size = 20, tone, color }) => {
  const { colors, tones } = useTheme();

  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={color ?? tones[tone]?.text ?? colors.onSurfaceVariant}
    />
  );
};

export default Icon;
