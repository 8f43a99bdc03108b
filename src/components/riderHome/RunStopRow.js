import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { STEP_APPEARANCE } from "../../constant/appearance.js";
import { formatTime } from "../../utils/formatDate.js";
import Icon from "../common/Icon.js";
import PressableRow from "../common/PressableRow.js";
import OrderFlags from "../orders/OrderFlags.js";
import LabelledRow from "../rider/LabelledRow.js";

const RunStopRow = ({ stop: { job, step, destination, expectedAt } }) => {
  const { t } = useTranslation("rider");
  const navigation = useNavigation();
  const labelParts = [
    t(`run.steps.${step}`),
    `#${job.number}`,
    expectedAt && formatTime(expectedAt),
  ];

  return (
    <PressableRow
      onPress={() => navigation.navigate("OrderDetail", { orderId: job.id })}
    >
      <LabelledRow
        {...STEP_APPEARANCE[step]}
        label={labelParts.filter(Boolean).join(" · ")}
        value={destination.name}
        style={styles.stop}
      >
        <OrderFlags order={job} />
      </LabelledRow>
      <Icon name="chevron-forward" />
    </PressableRow>
  );
};

const styles = StyleSheet.create({
  stop: { flex: 1 },
});

export default RunStopRow;
