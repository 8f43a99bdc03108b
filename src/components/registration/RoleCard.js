import Card from "../common/Card.js";
import Icon from "../common/Icon.js";
import IconCircle from "../common/IconCircle.js";
import PressableRow from "../common/PressableRow.js";
import RowLabel from "../common/RowLabel.js";

const RoleCard = ({ icon, tone, title, detail, onPress }) => (
  <Card onPress={onPress}>
    <PressableRow>
      <IconCircle icon={icon} tone={tone} size={56} />
      <RowLabel bold label={title} detail={detail} />
      <Icon name="chevron-forward" />
    </PressableRow>
  </Card>
);

export default RoleCard;
