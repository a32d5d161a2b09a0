/**
 * The interface between the app and the device. index.js passes the device's
 * implementation to App.
 *
 * @typedef {object} Services
 * @property {{apiUrl: string, appVersion: string}} config
 * @property {import('axios').AxiosAdapter} [httpAdapter] Replaces the default axios transport.
 * @property {KeyValueStorage} storage
 * @property {TokenStorage} tokenStorage
 * @property {NetworkService} network
 * @property {PermissionService} permissions
 * @property {LocationService} location
 * @property {NfcService} nfc
 * @property {CameraService} camera
 * @property {{pickPhoto: () => Promise<string | null>}} gallery Resolves with a URI, or null when cancelled.
 * @property {PhotoFileService} photoFiles
 * @property {MapService} maps
 * @property {NotificationService} notifications
 * @property {(client: import('axios').AxiosInstance) => PushService} createPushService
 * @property {SharingService} sharing
 * @property {LinkService} links
 * @property {LocaleService} locale
 * @property {{hideSplash: () => Promise<void>}} splash
 */

/**
 * @typedef {object} KeyValueStorage
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 */

/**
 * @typedef {object} TokenStorage
 * @property {() => Promise<string | null>} getToken Rejects while the keychain is unavailable.
 * @property {(token: string) => Promise<void>} setToken
 * @property {() => Promise<void>} clearToken Resolves when no token is stored.
 */

/**
 * @typedef {object} NetworkService
 * @property {(listener: (isConnected: boolean) => void) => () => void} onConnectionChange
 * Also reports the current state. An unknown state counts as connected.
 * @property {() => Promise<void>} refreshConnection
 */

/**
 * 'denied' can be requested again; 'blocked' can be granted only in Settings.
 *
 * @typedef {'granted' | 'denied' | 'blocked' | 'unavailable'} PermissionStatus
 * @typedef {'camera' | 'location' | 'notifications'} PermissionName
 *
 * @typedef {object} PermissionService
 * @property {(name: PermissionName) => Promise<PermissionStatus>} checkPermission
 * @property {(name: PermissionName) => Promise<PermissionStatus>} requestPermission
 * @property {() => Promise<void>} openSettings
 */

/**
 * @typedef {{lat: number, lng: number}} Point
 *
 * @typedef {object} LocationService
 * @property {() => Promise<Point & {accuracyM: number} | null>} getPosition
 * Never prompts and never rejects; null means no position.
 */

/**
 * @typedef {object} NfcService
 * @property {() => Promise<'available' | 'disabled' | 'unsupported'>} getAvailability
 * @property {(options: {prompt: string, signal: AbortSignal}) => Promise<
 *   {status: 'read', tagId: string} | {status: 'cancelled' | 'timeout' | 'unreadable'}
 * >} readTag Never rejects. `prompt` is the text of the iOS system sheet.
 * @property {() => Promise<void>} openSettings
 */

/**
 * @typedef {object} CameraService
 * @property {React.ComponentType<{
 *   ref: React.Ref<{capturePhoto: () => Promise<string>}>,
 *   isActive: boolean, isTorchOn: boolean, style: object,
 *   onReady: () => void, onError: (error: Error) => void,
 * }>} CameraView `capturePhoto` resolves with the URI of a temporary file.
 * @property {React.ComponentType<{
 *   isActive: boolean, style: object,
 *   onCodeScanned: (text: string) => void, onError: (error: Error) => void,
 * }>} CodeScannerView
 */

/**
 * @typedef {object} PhotoFileService
 * @property {(sourceUri: string, fileName: string) => Promise<void>} storePhoto
 * Resizes a temporary file into permanent storage and deletes the source.
 * @property {() => Promise<boolean>} hasFreeSpace
 * @property {(fileName: string) => string} getPhotoUri
 * @property {(fileName: string) => Promise<object | null>} createUploadPart
 * Resolves with a FormData value, or null when the file is missing or empty.
 * @property {(fileName: string) => Promise<void>} deletePhoto Resolves when the file is absent.
 * @property {() => Promise<string[]>} listFileNames
 */

/**
 * @typedef {{latitude: number, longitude: number, latitudeDelta: number, longitudeDelta: number}} Region
 * @typedef {Point & {id: string, title: string, color: string}} MapPin
 * @typedef {Point & {id: string, count: number}} GridCluster
 *
 * @typedef {object} MapService
 * @property {boolean} isAvailable The views must not be mounted when this is false.
 * @property {React.ComponentType<Point & {style: object}>} PinMap A static map with one pin.
 * @property {React.ComponentType<{
 *   ref: React.Ref<{animateToRegion: (region: Region) => void}>,
 *   initialRegion: Region, pins: MapPin[], gridClusters: GridCluster[],
 *   selectedPinId: string | null, userPosition: Point | null, style: object,
 *   onRegionChange: (region: Region) => void, onPinPress: (id: string) => void,
 *   onGridClusterPress: (cluster: GridCluster) => void, onMapPress: () => void,
 * }>} ClusterMap Clusters `pins` itself and draws `gridClusters` as given.
 */

/**
 * @typedef {object} NotificationService
 * @property {(notification: {id: string, title: string, body: string, channelName: string}) => Promise<void>} showNotification
 * @property {(listener: (id: string) => void) => () => void} onNotificationPress
 * Also reports the press that launched the app.
 */

/**
 * @typedef {object} PushService
 * @property {() => Promise<void>} register Starts delivery and retries after failures.
 * @property {() => void} unregister
 * @property {(handler: (message: import('../api/schema').components['schemas']['PushMessage']) => void) => () => void} onMessage
 * @property {() => string | null} getToken The server's cursor of the last delivered message.
 */

/**
 * @typedef {object} SharingService
 * @property {(pdf: {fileName: string, bytes: ArrayBuffer}) => Promise<void>} sharePdf
 * Resolves when the share sheet is dismissed.
 */

/**
 * Both functions reject when no app handles the link.
 *
 * @typedef {object} LinkService
 * @property {(destination: {name: string, lat: number | null, lng: number | null, address: string | null}) => Promise<void>} openDirections
 * @property {(phone: string) => Promise<void>} openDialer
 */

/**
 * @typedef {object} LocaleService
 * @property {() => string} getLanguageTag The phone's BCP 47 language tag.
 * @property {() => boolean} isRtlLayout The direction in effect now.
 * @property {(isRtl: boolean) => void} setRtlLayout On a phone, takes effect at the next launch.
 */

export {};
