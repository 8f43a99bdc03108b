import { formatBatchCode } from "@labpalam/rules";
import { useState } from "react";
import QRCode from "react-native-qrcode-svg";
import { useStore } from "zustand";
import JumpButton from "./JumpButton.js";
import PanelSection from "./PanelSection.js";

const QR_SIZE = 64;

const OrderSection = ({ phone, orders }) => {
  const [orderId, setOrderId] = useState(orders[0].id);
  const isScannerOpen = useStore(phone.store, (state) => state.cameraActive);
  const { batchCode, center, hospital } = orders.find(
    ({ id }) => id === orderId,
  );

  return (
    <PanelSection title="Ride and scan">
      <select
        aria-label="Order"
        value={orderId}
        onChange={({ target }) => setOrderId(target.value)}
      >
        {orders.map((order) => (
          <option key={order.id} value={order.id}>
            #{order.number} · {order.status.replace("_", " ")} ·{" "}
            {order.center.name}
          </option>
        ))}
      </select>
      <div className="panel-row">
        <JumpButton phone={phone} label="Jump to center" destination={center} />
        <JumpButton
          phone={phone}
          label="Jump to hospital"
          destination={hospital}
        />
      </div>
      <div className="panel-batch">
        <QRCode value={batchCode} size={QR_SIZE} />
        <code>{formatBatchCode(batchCode)}</code>
        <button
          title="Works while the app's scanner is open"
          disabled={!isScannerOpen}
          onClick={() => phone.showCode(batchCode)}
        >
          Show QR to scanner
        </button>
      </div>
    </PanelSection>
  );
};

export default OrderSection;
