import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useNetworks } from "../../hooks/networks/useNetworks.js";
import { formatDistance } from "../../utils/formatNumber.js";
import AppText from "../common/AppText.js";
import OptionList from "../common/OptionList.js";
import QueryBoundary from "../common/QueryBoundary.js";
import TextField from "../common/TextField.js";

// A national network has hundreds of hospitals, too many to mount in a dialog.
const MAX_LISTED_HOSPITALS = 12;

/** The search text is held inside the dialog's portal, whose late updates would move the cursor. */
const HospitalOptions = ({ hospitals, value, onChange }) => {
  const { t } = useTranslation("orders");
  const networksQuery = useNetworks();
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
    <>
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
      <QueryBoundary query={networksQuery}>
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
    </>
  );
};

export default HospitalOptions;
