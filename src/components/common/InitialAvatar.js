import { Avatar, useTheme } from "react-native-paper";

const InitialAvatar = ({ name, size = 44 }) => {
  const { colors } = useTheme();
  // Destructuring reads a whole code point, where name[0] would split a surrogate pair.
  const [initial] = name;

  return (
    <Avatar.Text
      aria-hidden
      label={initial.toUpperCase()}
      size={size}
      color={colors.onPrimary}
    />
  );
};

export default InitialAvatar;
