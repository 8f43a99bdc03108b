import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { Divider } from "react-native-paper";
import AppText from "../common/AppText.js";
import Card from "../common/Card.js";
import Pill from "../common/Pill.js";
import PressableRow from "../common/PressableRow.js";
import RowLabel from "../common/RowLabel.js";

const HospitalList = ({ hospitals }) => {
  const { t } = useTranslation("networks");

  return (
    <Card>
      {hospitals.length === 0 && <AppText muted>{t("noHospitals")}</AppText>}
      {hospitals.map(({ id, name, address, tier }, index) => (
        <Fragment key={id}>
          {index > 0 && <Divider />}
          <PressableRow>
            <RowLabel label={name} detail={address} />
            <Pill
              label={t(`common:tiers.${tier}`)}
              tone={tier === "main" ? "blue" : "grey"}
            />
          </PressableRow>
        </Fragment>
      ))}
    </Card>
  );
};

export default HospitalList;
