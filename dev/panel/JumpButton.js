import { useStore } from "zustand";

const JumpButton = ({ phone, label, destination: { name, lat, lng } }) => {
  const position = useStore(phone.store, (state) => state.position);

  const movePhone = () => {
    phone.setControls({ position: { lat, lng } });
    phone.emitFix();
  };

  return (
    <button
      title={name}
      aria-pressed={position.lat === lat && position.lng === lng}
      onClick={movePhone}
    >
      {label}
    </button>
  );
};

export default JumpButton;
