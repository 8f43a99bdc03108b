import { StyleSheet } from "react-native";
import { BarChart } from "react-native-gifted-charts";
import { useTheme } from "react-native-paper";
import { getAxisStep } from "../../utils/chartScale.js";
import { formatShortDate, formatWeekday } from "../../utils/formatDate.js";
import AppText from "../common/AppText.js";

const DAYS_PER_WEEK = 7;
const CHART_HEIGHT = 120;
const SECTION_COUNT = 4;
const Y_AXIS_WIDTH = 32;
const MAX_BAR_WIDTH = 56;
const BAR_FILL_RATIO = 0.62;
const LABEL_WIDTH = 64;

/** A month has no room for a label on every bar, so it is labelled once a week. */
const getAxisLabel = (date, index, dayCount) => {
  if (dayCount <= DAYS_PER_WEEK) return formatWeekday(date);
  return index % DAYS_PER_WEEK === 3 ? formatShortDate(date) : "";
};

// A fixed width lets a label overflow its bar, which the library would truncate it to.
const renderLabel = (text, textProps) => (
  <AppText
    variant="caption"
    centered
    maxFontSizeMultiplier={1}
    style={styles.label}
    {...textProps}
  >
    {text}
  </AppText>
);

const DailyBars = ({ points, width, tone }) => {
  const { colors, tones } = useTheme();
  const plotWidth = width - Y_AXIS_WIDTH;
  const slotWidth = plotWidth / points.length;
  const barWidth = Math.min(slotWidth * BAR_FILL_RATIO, MAX_BAR_WIDTH);
  const spacing = slotWidth - barWidth;
  const axisStep = getAxisStep(
    Math.max(...points.map((point) => point.value)),
    SECTION_COUNT,
  );
  const hasValueLabels = points.length <= DAYS_PER_WEEK;

  const bars = points.map(({ date, value, hasData }, index) => ({
    value,
    labelComponent: () =>
      renderLabel(getAxisLabel(date, index, points.length), { muted: true }),
    topLabelComponent: () =>
      hasValueLabels && hasData && renderLabel(value, { bold: true }),
  }));

  // The library pads two nested views by `initialSpacing`, so an empty bar makes the first gap.
  const leadingSpacer = { value: 0, barWidth: spacing / 2, spacing: 0 };

  return (
    <BarChart
      data={[leadingSpacer, ...bars]}
      width={plotWidth}
      height={CHART_HEIGHT}
      barWidth={barWidth}
      spacing={spacing}
      initialSpacing={0}
      endSpacing={0}
      noOfSections={SECTION_COUNT}
      maxValue={axisStep * SECTION_COUNT}
      showFractionalValues={false}
      frontColor={tones[tone].text}
      barBorderTopLeftRadius={4}
      barBorderTopRightRadius={4}
      yAxisThickness={0}
      yAxisLabelWidth={Y_AXIS_WIDTH}
      yAxisTextStyle={[styles.yAxisText, { color: colors.onSurfaceVariant }]}
      xAxisColor={colors.outline}
      rulesColor={colors.outlineVariant}
      rulesType="solid"
      disableScroll
      disablePress
    />
  );
};

const styles = StyleSheet.create({
  label: { width: LABEL_WIDTH, alignSelf: "center" },
  yAxisText: { fontSize: 12 },
});

export default DailyBars;
