// The contract between the app and the device. `src/adapters/` implements it for the phone.

/**
 * @typedef {object} Adapters
 * @property {SecureStorage} secureStorage
 * @property {import('firebase/auth').Persistence} authPersistence Keeps the Firebase Auth session in `secureStorage`.
 * @property {LocationAdapter} location
 * @property {import('react').ComponentType<MapViewProps>} MapView
 * @property {CameraAdapter} camera
 * @property {ImagePickerAdapter} imagePicker
 * @property {CalendarAdapter} calendar
 * @property {import('react').ComponentType<DateTimePickerProps>} DateTimePicker
 * @property {PushGateway} pushGateway
 * @property {SystemAdapter} system
 * @property {NetworkAdapter} network
 */

/**
 * @typedef {object} Permission
 * @property {boolean} granted
 * @property {boolean} canAskAgain False when only system settings can grant the permission.
 */

/** @typedef {{lat: number, lng: number}} Point */

/** @typedef {() => void} Unsubscribe */

/**
 * Encrypted storage for strings of any length, under keys of any characters.
 * @typedef {object} SecureStorage
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 */

/**
 * @typedef {object} LocationAdapter
 * @property {() => Promise<Permission>} getPermission
 * @property {() => Promise<Permission>} requestPermission
 * @property {(options: {timeoutMs: number}) => Promise<Point | null>} getPosition The unrounded position; null without permission, with location services off, or after `timeoutMs`.
 */

/**
 * A centre with the height and width of the visible area, in degrees.
 * @typedef {{lat: number, lng: number, latDelta: number, lngDelta: number}} MapRegion
 */

/**
 * @typedef {object} MapMarker
 * @property {string} id
 * @property {Point} point
 * @property {{width: number, height: number}} size The box in which `content` is centred; Android clips anything outside it, shadows included.
 * @property {import('react').ReactNode} content Not interactive: the phone draws it as a bitmap.
 * @property {string} [contentKey] Must change whenever `content` looks different, to redraw the bitmap.
 * @property {'center' | 'bottom'} [anchor] The part of the box that lies on `point`; the centre by default.
 * @property {number} [zIndex]
 * @property {string} accessibilityLabel
 * @property {() => void} [onPress]
 */

/**
 * @typedef {object} MapViewProps
 * @property {import('react').Ref<{animateToRegion: (region: MapRegion) => void}>} [ref]
 * @property {MapRegion} initialRegion The map shows at least this area; later values are ignored.
 * @property {string} accessibilityLabel
 * @property {MapMarker[]} [markers]
 * @property {{center: Point, radiusKm: number, strokeColor: string, fillColor: string}} [circle]
 * @property {{top?: number, right?: number, bottom?: number, left?: number}} [padding] The edges that controls cover; regions refer to the area inside them.
 * @property {boolean} [isInteractive] False for a static picture that ignores touches.
 * @property {(region: MapRegion, details: {isGesture: boolean}) => void} [onRegionChange] Called when a movement ends; `isGesture` is false after `animateToRegion`.
 * @property {(point: Point) => void} [onPress] A tap outside every marker.
 * @property {() => void} [onLoad] Never called when the map fails to load, so callers need a timeout.
 * @property {import('react-native').StyleProp<import('react-native').ViewStyle>} [style]
 */

/**
 * A temporary image file on the device.
 * @typedef {{uri: string, width: number, height: number}} LocalImage
 */

/**
 * An upright JPEG without metadata. `uri` is a new temporary file; `base64` has no `data:` prefix.
 * @typedef {LocalImage & {base64: string}} PreparedImage
 */

/**
 * @typedef {object} CameraViewProps
 * @property {import('react').Ref<{takePicture: () => Promise<LocalImage>}>} [ref] Usable after `onReady`.
 * @property {'front' | 'back'} facing
 * @property {() => void} [onReady]
 * @property {(error: Error) => void} [onError] The camera could not start.
 * @property {import('react-native').StyleProp<import('react-native').ViewStyle>} [style]
 */

/**
 * @typedef {object} CameraAdapter
 * @property {import('react').ComponentType<CameraViewProps>} CameraView Takes no children: position overlays as siblings.
 * @property {() => Promise<void>} deletePictures Deletes every file that `CameraView` has written.
 * @property {() => Promise<Permission>} getPermission
 * @property {() => Promise<Permission>} requestPermission
 */

/**
 * @typedef {object} ImagePickerAdapter
 * @property {() => Promise<Permission>} requestLibraryPermission
 * @property {() => Promise<Permission>} requestCameraPermission
 * @property {() => Promise<LocalImage | null>} pickImage Opens the photo library; null when cancelled.
 * @property {(options?: {facing?: 'front' | 'back'}) => Promise<LocalImage | null>} takePhoto Opens the system camera; null when cancelled.
 * @property {() => Promise<LocalImage | null>} getPendingImage Returns, once, the result of a picker that outlived the app's process on Android.
 * @property {(image: LocalImage, options: {maxSide: number}) => Promise<PreparedImage>} prepareImage Never enlarges; rejects when the file is not an image.
 * @property {(uri: string) => Promise<void>} deleteImage Deletes a temporary file, if it exists.
 */

/**
 * @typedef {object} CalendarEvent
 * @property {string} title
 * @property {Date} startDate
 * @property {Date} endDate
 * @property {string} [location]
 * @property {string} [notes]
 */

/**
 * @typedef {object} CalendarAdapter
 * @property {(event: CalendarEvent) => Promise<'saved' | 'canceled' | 'unknown' | 'denied'>} createEvent Opens the system's event editor. Android always reports 'unknown'; 'denied' is a refused permission on iOS 16.
 */

/**
 * A modal picker, open for as long as it is mounted. Values are 'YYYY-MM-DD' in date mode and
 * 'HH:mm' in time mode, so they do not depend on the device's time zone.
 * @typedef {object} DateTimePickerProps
 * @property {'date' | 'time'} mode
 * @property {string} value The initial selection.
 * @property {string} [min] Date mode only.
 * @property {string} [max] Date mode only.
 * @property {string} title
 * @property {string} confirmLabel
 * @property {(value: string) => void} onConfirm
 * @property {() => void} onCancel
 */

/**
 * `data.target` is the JSON of the screen that the notification opens.
 * @typedef {{title: string, body: string, data: {target: string}}} PushPayload
 */

/**
 * @typedef {object} PushGateway
 * @property {() => Promise<Permission>} getPermission
 * @property {(options: {channelId: string, channelName: string}) => Promise<Permission>} requestPermission Also creates the Android notification channel; `channelName` is its translated name in the system settings.
 * @property {() => Promise<{token: string, platform: 'ios' | 'android'}>} register Returns the APNs or FCM token.
 * @property {() => Promise<void>} unregister Removes the displayed notifications and invalidates the token. Offline it rejects on Android, and leaves the existing channels muted for good.
 * @property {(listener: (payload: PushPayload) => void) => Unsubscribe} onMessage A notification arrived in the foreground.
 * @property {(listener: (payload: PushPayload) => void) => Unsubscribe} onOpen A notification was tapped; a tap that launched the app is delivered once, on subscription.
 * @property {(shouldShow: (payload: PushPayload) => boolean) => void} setForegroundFilter Decides which notifications the system displays in the foreground; none until it is set.
 */

/**
 * @typedef {object} SystemAdapter
 * @property {(phone: string) => Promise<void>} openDialer Rejects on a device that cannot call.
 * @property {() => Promise<void>} openSettings
 * @property {(mail: {to: string, subject?: string}) => Promise<void>} openMail Rejects without a mail app.
 * @property {() => string} createUuid
 * @property {() => string | null} getLanguageCode The device's language, such as 'ru'.
 * @property {() => void} hideSplashScreen
 * @property {() => void} playLightHaptic
 */

/**
 * @typedef {object} NetworkAdapter
 * @property {(listener: (isOnline: boolean) => void) => Unsubscribe} subscribe Reports the current state, then each change.
 */

export {};
