export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Input limits. Lengths count code points. Validation messages interpolate these by name. */
export const LIMITS = {
  maxLines: 20,
  maxQuantity: 99,
  maxOtherLabelLength: 40,
  maxNoteLength: 200,
  maxPickupNoteLength: 500,
  maxNameLength: 100,
  maxAddressLength: 200,
  maxPlateLength: 20,
  maxBarcodeLength: 48,
  maxSearchLength: 100,
  maxFixesPerPing: 100,
  maxPageSize: 100,
  signInCodeLength: 6,
};

export const DEFAULT_PAGE_SIZE = 20;
export const OFFER_DURATION_MS = MINUTE_MS;
export const PING_INTERVAL_MS = 10 * SECOND_MS;
export const STALE_FIX_AGE_MS = 2 * MINUTE_MS;
export const MAX_SCAN_FIX_AGE_MS = 10 * MINUTE_MS;
export const DELIVERY_RADIUS_METERS = 200;
