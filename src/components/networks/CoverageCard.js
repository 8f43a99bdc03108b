import { useTranslation } from "react-i18next";
import { useAccount } from "../../hooks/session/useAccount.js";
import { createSiteMarker } from "../../utils/siteMarker.js";
import Card from "../common/Card.js";
import IconRow from "../common/IconRow.js";
import MapPanel from "../common/MapPanel.js";

const CoverageCard = ({ network }) => {
  const { t } = useTranslation("networks");
  const { center } = useAccount();
  const hospitalMarkers = network.hospitals.map((hospital) =>
    createSiteMarker("hospital", hospital),
  );

  return (
    <Card>
      <MapPanel
        height={240}
        accessibilityLabel={t("coverage.mapLabel")}
        unavailableMessage={t("coverage.mapUnavailable")}
        polygons={network.serviceAreas}
        markers={[...hospitalMarkers, createSiteMarker("center", center)]}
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
