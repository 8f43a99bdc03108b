/**
 * The interface between the app and the phone. An entry point calls `installDevice` once, before
 * the app registers, so this file imports nothing native and plain Node can load its importers.
 * Read members of `device` when they are called or rendered, never at import.
 *
 * @typedef {object} Device
 * @property {Config} config
 * @property {() => string} createUuid
 * @property {TokenStore} tokenStore
 * @property {Storage} storage
 * @property {Network} network
 * @property {Realtime} realtime
 * @property {import("react").ComponentType<MapViewProps> | null} MapView
 *   Null in a build with no Maps key.
 * @property {Camera} camera
 * @property {Location} location
 * @property {Files} files
 * @property {{printHtml: (html: string) => Promise<void>}} printer
 *   Also resolves when the user closes the print dialog.
 * @property {import("react").ComponentType<DatePickerProps>} DatePicker
 * @property {Alerts} alerts
 * @property {() => Promise<void>} openSettings Opens the app's page in the system settings.
 * @property {{captureError: (error: unknown) => void}} crashReports
 */

/**
 * @typedef {object} Config
 * @property {string} apiUrl The server's origin, with no `/api` and no trailing slash.
 * @property {string} platform
 * @property {string} appVersion
 * @property {string[]} languageCodes The phone's preferred languages, in order.
 */

/**
 * @typedef {{lat: number, lng: number}} Point
 *
 * @typedef {object} Permission
 * @property {"granted" | "denied" | "undetermined"} status
 * @property {boolean} granted
 * @property {boolean} canAskAgain False when only the system settings can grant it.
 */

/**
 * @typedef {object} TokenStore Each call rejects when the keychain is unavailable.
 * @property {() => Promise<string | null>} getToken
 * @property {(token: string) => Promise<void>} setToken
 * @property {() => Promise<void>} removeToken
 */

/**
 * @typedef {object} Storage
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 */

/**
 * @typedef {{isConnected: boolean | null, isInternetReachable: boolean | null}} NetworkState
 *
 * @typedef {object} Network
 * @property {(listener: (state: NetworkState) => void) => () => void} subscribe
 *   Reports the current state, then each change. Returns the unsubscribe function.
 */

/**
 * @typedef {object} Realtime
 * @property {(url: string) => WebSocket} openSocket Callers use only `onopen`, `onmessage`,
 *   `onclose`, `onerror`, `send` and `close`, and do their own reconnecting.
 */

/**
 * @typedef {object} MapMarker
 * @property {string} id
 * @property {"center" | "hospital" | "rider" | "pin"} kind
 * @property {number} lat
 * @property {number} lng
 * @property {string} title
 * @property {boolean} [stale] Draws a rider marker grey.
 */

/**
 * The map frames its content at mount, and again when a marker id or polygon id is added or removed
 * or a marker moves out of view. With no content it shows Sri Lanka.
 *
 * @typedef {object} MapViewProps
 * @property {string} accessibilityLabel
 * @property {MapMarker[]} [markers]
 * @property {{id: string, polygon: object}[]} [polygons] GeoJSON Polygon or MultiPolygon.
 * @property {{points: Point[], dashed?: boolean} | null} [route]
 * @property {(point: Point) => void} [onPress]
 * @property {boolean} [interactive] False disables pan and zoom, for a map inside a ScrollView.
 * @property {object} [style] Must give the map a height.
 */

/**
 * @typedef {object} CameraViewProps
 * @property {("qr" | "code128" | "code39" | "codabar" | "itf14" | "datamatrix")[]} barcodeTypes
 * @property {boolean} active The camera is released while false.
 * @property {boolean} [torch]
 * @property {(code: string) => void} onCode Called for every frame that holds a code.
 * @property {() => void} [onError] The camera could not start.
 * @property {object} [style]
 */

/**
 * @typedef {object} Camera
 * @property {import("react").ComponentType<CameraViewProps>} CameraView Takes no children.
 * @property {() => [Permission | null, () => Promise<Permission>, () => Promise<Permission>]} usePermission
 *   Returns `[permission, requestPermission, refreshPermission]`; null until the first read.
 */

/**
 * @typedef {object} LocationFix
 * @property {number} lat
 * @property {number} lng
 * @property {string} at ISO 8601, by the phone's clock.
 * @property {number} [accuracy] In meters.
 */

/**
 * @typedef {object} Location Permission for approximate location only counts as denied.
 * @property {() => Promise<Permission>} getPermission
 * @property {() => Promise<Permission>} requestPermission
 * @property {() => Promise<boolean>} enableServices Resolves to whether the phone's location switch
 *   is on, after prompting for it where the system can.
 * @property {() => Promise<LocationFix>} getCurrentFix Rejects with no permission or with location
 *   services off, and may never settle: callers apply their own timeout.
 * @property {() => Promise<LocationFix | null>} getLastKnownFix Of any age. Rejects with no
 *   permission.
 * @property {(options: {intervalMs: number, title: string, body: string}) => Promise<void>} startUpdates
 *   Delivers `LocationFix[]` to pingService's `handleLocationFixes`, also while the phone is locked.
 *   Call it in the foreground; calling it again is safe. `title` and `body` fill Android's ongoing
 *   notification. iOS ignores `intervalMs` and reports about once a second.
 * @property {() => Promise<void>} stopUpdates Safe when updates are not running.
 */

/**
 * @typedef {object} SharedFile
 * @property {string} fileName
 * @property {string} mimeType
 * @property {string | Uint8Array} content
 * @property {"utf8" | "base64"} [encoding] Of string content; the default is "utf8".
 *
 * @typedef {object} Files Each call opens the share sheet.
 * @property {(file: SharedFile) => Promise<void>} shareFile
 * @property {(document: {fileName: string, html: string}) => Promise<void>} sharePdf
 */

/**
 * A modal. Every date is a calendar date, YYYY-MM-DD, so the phone's time zone plays no part.
 *
 * @typedef {object} DatePickerProps
 * @property {boolean} open
 * @property {string} date
 * @property {string} [minimumDate]
 * @property {string} [maximumDate]
 * @property {string} title
 * @property {string} confirmText
 * @property {string} cancelText
 * @property {string} [locale]
 * @property {(date: string) => void} onConfirm
 * @property {() => void} onCancel
 */

/**
 * @typedef {object} LocalNotification
 * @property {string} id Showing the same id again replaces the notification.
 * @property {string} title
 * @property {string} body
 * @property {object} [data] Passed to tap listeners.
 */

/**
 * @typedef {object} Alerts
 * @property {() => Promise<Permission>} getPermission
 * @property {(options: {channelName: string}) => Promise<Permission>} requestPermission
 *   Also creates Android's high-importance channel, listed in its settings as `channelName`.
 * @property {(notification: LocalNotification) => Promise<void>} showNotification
 *   With sound and vibration, in the foreground too.
 * @property {(id: string) => Promise<void>} dismissNotification
 * @property {(listener: (data: object) => void) => () => void} addTapListener
 *   Also reports the tap that launched the app. Returns the unsubscribe function.
 * @property {(kind: "success" | "warning" | "error") => Promise<void>} playHaptic
 */

/** @type {Device} */
export const device = {};

/** @param {Device} modules */
export const installDevice = (modules) => {
  Object.assign(device, modules);
};
