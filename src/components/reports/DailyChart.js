import { useState } from "react";
import { View } from "react-native";
import { formatShortDate } from "../../utils/formatDate.js";
import AppText from "../common/AppText.js";
import Card from "../common/Card.js";
import DailyBars from "./DailyBars.js";

/** Charts `field` of each of a report's `days`. A day whose value is null has no bar. */
const DailyChart = ({ title, days, field, tone }) => {
  const [width, setWidth] = useState(0);
  const points = days.map((day) => ({
    date: day.date,
    value: Math.round(day[field] ?? 0),
    hasData: day.delivered > 0,
  }));
  const summary = points
    .filter((point) => point.hasData)
    .map(({ date, value }) => `${formatShortDate(date)}: ${value}`);

  return (
    <Card>
      <AppText bold role="heading" aria-level={2}>
        {title}
      </AppText>
      <View
        accessible
        role="img"
        aria-label={`${title}. ${summary.join(", ")}`}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 && <DailyBars points={points} width={width} tone={tone} />}
      </View>
    </Card>
  );
};

export default DailyChart;
