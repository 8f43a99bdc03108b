import { useTranslation } from "react-i18next";
import { useAccount } from "../../hooks/session/useAccount.js";
import Card from "../common/Card.js";
import IconRow from "../common/IconRow.js";
import MapPanel from "../common/MapPanel.js";

function createMarker(kind, { id, name, lat, lng }) {
  return { id, kind, lat, lng, title: name };
}

const CoverageCard = ({ network }) => {
  const { t } = useTranslation("networks");
  const { center } = useAccount();
  const hospitalMarkers = network.hospitals.map((hospital) =>
    createMarker("hospital", hospital),
  );

  return (
    <Card>
      <MapPanel
        height={240}
        accessibilityLabel={t("coverage.mapLabel")}
        unavailableMessage={t("coverage.mapUnavailable")}
        polygons={network.serviceAreas}
        markers={[...hospitalMarkers, createMarker("center", center)]}
      />
      {network.coversCenter ? (
        <IconRow icon="checkmark-circle-outline" tone="green">
          {t("coverage.inside")}
        </IconRow>
      ) : (
        <IconRow icon="close-circle-outline" tone="amber">
          {t("coverage.outside")}
        </IconRow>
      )}
    </Card>
  );
};

export default CoverageCard;
