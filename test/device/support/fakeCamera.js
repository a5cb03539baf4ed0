// Fakes the Nitro hybrid objects under react-native-vision-camera, whose JavaScript still runs.
const createSubscription = () => ({ remove: () => {} });

const BACK_CAMERA = {
  id: "back",
  position: "back",
  hasTorch: true,
  maxZoom: 10,
  physicalDevices: [{ type: "ultra-wide-angle" }, { type: "wide-angle" }],
  zoomLensSwitchFactors: [2],
};

export const cameraState = {
  permissionStatus: "not-determined",
  grantsPermission: true,
  isRunning: false,
  zoom: null,
  torchMode: null,
  formats: null,
  emitCodes: null,
  emitError: null,
};

const controller = {
  setZoom: async (zoom) => {
    // CameraX rejects this until the camera is running.
    if (process.env.EXPO_OS === "android" && !cameraState.isRunning)
      throw new Error("Camera is not active.");
    cameraState.zoom = zoom;
  },
  setTorchMode: async (torchMode) => {
    cameraState.torchMode = torchMode;
  },
  dispose: () => {},
};

const createSession = () => {
  const listeners = {};
  const createListenerSetter = (eventName) => (listener) => {
    listeners[eventName] = listener;
    return { remove: () => delete listeners[eventName] };
  };
  const setRunning = async (isRunning) => {
    if (cameraState.isRunning === isRunning) return;
    cameraState.isRunning = isRunning;
    listeners[isRunning ? "started" : "stopped"]?.();
  };
  cameraState.emitError = (error) => listeners.error(error);
  return {
    configure: async () => [controller],
    start: () => setRunning(true),
    stop: () => setRunning(false),
    addOnStartedListener: createListenerSetter("started"),
    addOnStoppedListener: createListenerSetter("stopped"),
    addOnErrorListener: createListenerSetter("error"),
  };
};

const CameraFactory = {
  get cameraPermissionStatus() {
    return cameraState.permissionStatus;
  },
  requestCameraPermission: async () => {
    cameraState.permissionStatus = cameraState.grantsPermission
      ? "authorized"
      : "denied";
    return cameraState.grantsPermission;
  },
  createDeviceFactory: async () => ({
    cameraDevices: [BACK_CAMERA],
    getDefaultCamera: () => BACK_CAMERA,
    addOnCameraDevicesChangedListener: createSubscription,
  }),
  createCameraSession: async () => createSession(),
  createPreviewOutput: () => ({}),
  createTapToFocusGestureController: () => ({}),
  createOrientationManager: () => ({
    startOrientationUpdates: () => {},
    stopOrientationUpdates: () => {},
  }),
  createObjectOutput: ({ enabledObjectTypes }) => {
    cameraState.formats = enabledObjectTypes;
    return {
      setOnObjectsScannedCallback: (callback) => {
        cameraState.emitCodes = (codes) =>
          callback(codes.map((value) => ({ value })));
      },
    };
  },
};

const BarcodeScannerFactory = {
  createBarcodeScannerOutput: ({ barcodeFormats, onBarcodeScanned }) => {
    cameraState.formats = barcodeFormats;
    cameraState.emitCodes = (codes) =>
      onBarcodeScanned(codes.map((rawValue) => ({ rawValue })));
    return {};
  },
};

export const createHybridObject = (name) => {
  if (name === "BarcodeScannerFactory" && process.env.EXPO_OS === "ios")
    throw new Error(`${name} is not linked on iOS.`);
  return { CameraFactory, BarcodeScannerFactory }[name] ?? {};
};
