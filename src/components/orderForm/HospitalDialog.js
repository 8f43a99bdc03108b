import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useNetworks } from "../../hooks/networks/useNetworks.js";
import { formatDistance } from "../../utils/formatNumber.js";
import AppText from "../common/AppText.js";
import Button from "../common/Button.js";
import DialogFrame from "../common/DialogFrame.js";
import OptionList from "../common/OptionList.js";
import QueryBoundary from "../common/QueryBoundary.js";
import TextField from "../common/TextField.js";

// A national network has hundreds of hospitals, too many to mount in a dialog.
const MAX_LISTED_HOSPITALS = 12;

const HospitalDialog = ({ visible, hospitals, value, onChange, onDismiss }) => {
  const { t } = useTranslation("orders");
  const networks = useNetworks();
  const [searchText, setSearchText] = useState("");

  const searchTerm = searchText.trim().toLowerCase();
  const matches = hospitals.filter(({ name, address, networkName }) =>
    [name, address, networkName].join(" ").toLowerCase().includes(searchTerm),
  );
  const options = matches.slice(0, MAX_LISTED_HOSPITALS).map((hospital) => ({
    value: hospital.id,
    label: hospital.name,
    detail: [
      hospital.networkName,
      t(`common:tiers.${hospital.tier}`),
      formatDistance(hospital.distanceMeters),
    ].join(" · "),
  }));

  return (
    <DialogFrame
      visible={visible}
      title={t("form.chooseHospital")}
      onDismiss={onDismiss}
      actions={
        <Button variant="text" label={t("common:cancel")} onPress={onDismiss} />
      }
    >
      {hospitals.length > MAX_LISTED_HOSPITALS && (
        <TextField
          label={t("form.searchHospitals")}
          hint={
            matches.length > options.length
              ? t("form.moreHospitals")
              : undefined
          }
          icon="search-outline"
          autoCorrect={false}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <QueryBoundary query={networks}>
        {() =>
          options.length > 0 ? (
            <OptionList
              label={t("form.hospital")}
              options={options}
              value={value}
              onChange={onChange}
            />
          ) : (
            <AppText muted>{t("form.noHospitalMatch")}</AppText>
          )
        }
      </QueryBoundary>
    </DialogFrame>
  );
};

export default HospitalDialog;
