import { Fragment } from "react";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { SPACING } from "../../constant/theme.js";
import SampleLineRow from "./SampleLineRow.js";

const SampleLineList = ({ lines }) => (
  <View style={styles.list}>
    {lines.map((line, index) => (
      <Fragment key={index}>
        {index > 0 && <Divider />}
        <SampleLineRow line={line} />
      </Fragment>
    ))}
  </View>
);

const styles = StyleSheet.create({
  list: { gap: SPACING.medium },
});

export default SampleLineList;
