import Icon from "./Icon.js";
import PressableRow from "./PressableRow.js";
import RowLabel from "./RowLabel.js";

const OptionRow = ({ label, detail, icon, selected, onPress }) => {
  const tone = selected ? "blue" : undefined;

  return (
    <PressableRow role="radio" aria-checked={selected} onPress={onPress}>
      {icon && <Icon name={icon} size={22} tone={tone} />}
      <RowLabel label={label} detail={detail} bold={selected} tone={tone} />
      <Icon
        name={selected ? "radio-button-on" : "radio-button-off"}
        size={24}
        tone={tone}
      />
    </PressableRow>
  );
};

export default OptionRow;
