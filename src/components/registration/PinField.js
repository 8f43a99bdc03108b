import { pointSchema } from "@labpalam/rules";
import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constant/theme.js";
import {
  formatCoordinate,
  parseCoordinate,
  splitCoordinatePair,
} from "../../utils/coordinateText.js";
import { translateFieldError } from "../../utils/formErrors.js";
import FieldError from "../common/FieldError.js";
import FieldFrame from "../common/FieldFrame.js";
import MapPanel from "../common/MapPanel.js";
import TextField from "../common/TextField.js";
import MyPositionButton from "./MyPositionButton.js";

/** Sets the form's `lat` and `lng` from a tap on the map, the phone's position or typed numbers. */
const PinField = ({ control }) => {
  const { t } = useTranslation("registration");
  const latitude = useController({ control, name: "lat" });
  const longitude = useController({ control, name: "lng" });
  const pin = { lat: latitude.field.value, lng: longitude.field.value };
  // The inputs keep their own text, since "6." is on its way to a number but is not one.
  const [texts, setTexts] = useState({
    lat: formatCoordinate(pin.lat),
    lng: formatCoordinate(pin.lng),
  });

  const changeTexts = (nextTexts) => {
    setTexts(nextTexts);
    longitude.field.onChange(parseCoordinate(nextTexts.lng));
    latitude.field.onChange(parseCoordinate(nextTexts.lat));
  };

  const movePin = ({ lat, lng }) =>
    changeTexts({ lat: formatCoordinate(lat), lng: formatCoordinate(lng) });

  return (
    <>
      <FieldFrame label={t("pin.label")} hint={t("pin.hint")}>
        <MapPanel
          accessibilityLabel={t("pin.mapLabel")}
          unavailableMessage={t("pin.mapUnavailable")}
          markers={
            pointSchema.safeParse(pin).success
              ? [{ id: "pin", kind: "pin", title: t("pin.label"), ...pin }]
              : []
          }
          onPress={movePin}
        />
      </FieldFrame>
      <MyPositionButton onPosition={movePin} />
      <View style={styles.coordinates}>
        {["lat", "lng"].map((axis) => (
          <TextField
            key={axis}
            label={t(`pin.axes.${axis}`)}
            inputMode="decimal"
            value={texts[axis]}
            onChangeText={(text) =>
              changeTexts(
                splitCoordinatePair(text) ?? { ...texts, [axis]: text },
              )
            }
            style={styles.coordinate}
          />
        ))}
      </View>
      <FieldError
        message={translateFieldError(
          latitude.fieldState.error ?? longitude.fieldState.error,
        )}
      />
    </>
  );
};

const styles = StyleSheet.create({
  coordinates: { flexDirection: "row", gap: SPACING.medium },
  coordinate: { flex: 1 },
});

export default PinField;
