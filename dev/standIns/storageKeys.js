// Keys in sessionStorage. The browser tests write them before the app loads.
export const CONTROLS_KEY = "standIns.controls";
export const TOKEN_KEY = "standIns.token";
