import { useTranslation } from "react-i18next";
import { getErrorMessage } from "../../services/apiError.js";
import EmptyState from "./EmptyState.js";
import Spinner from "./Spinner.js";

/** Calls `children` with the query's data. Cached data stays on screen when a refetch fails. */
const QueryBoundary = ({ query, children }) => {
  const { t } = useTranslation("common");

  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <Spinner />;

  const hasNoResponse = query.error.status === null;
  return (
    <EmptyState
      icon={hasNoResponse ? "cloud-offline-outline" : "alert-circle-outline"}
      tone={hasNoResponse ? "grey" : "red"}
      title={t("loadFailed")}
      message={getErrorMessage(query.error)}
      action={{
        label: t("retry"),
        icon: "refresh-outline",
        onPress: () => query.refetch(),
      }}
    />
  );
};

export default QueryBoundary;
