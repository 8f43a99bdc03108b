export const LANGUAGES = ["en", "si", "ta"];
export const CENTER_KINDS = ["collection_center", "lab"];
export const HOSPITAL_TIERS = ["main", "regional"];
export const VEHICLES = ["motorbike", "three_wheeler", "car", "van"];
export const PRIORITIES = ["routine", "priority", "urgent"];
export const SAMPLE_TYPES = [
  "blood",
  "urine",
  "tissue",
  "swab",
  "stool",
  "other",
];
export const SCAN_STEPS = ["pickup", "delivery"];
export const REPORT_PERIODS = ["day", "week", "month"];
export const RECEIPT_OUTCOMES = ["accepted", "accepted_with_note", "rejected"];
export const REJECTION_REASONS = [
  "leaked",
  "clotted",
  "haemolysed",
  "too_little",
  "mislabelled",
  "wrong_temperature",
  "missing",
];

/** The notification kinds that a center can switch off. */
export const OPTIONAL_NOTIFICATION_KINDS = [
  "assigned",
  "picked_up",
  "delivered",
  "received",
];
