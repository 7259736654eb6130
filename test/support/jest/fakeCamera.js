import { createPermissionHook } from 'expo';

export const CAMERA_PERMISSIONS = {
  granted: { status: 'granted', granted: true, canAskAgain: true },
  undecided: { status: 'undetermined', granted: false, canAskAgain: true },
  denied: { status: 'denied', granted: false, canAskAgain: true },
  blocked: { status: 'denied', granted: false, canAskAgain: false },
};

/** What the system answers to the permission hook. */
export const cameraSystem = { getPermission: jest.fn(), requestPermission: jest.fn() };

// With these two exports the module replaces expo-camera in `jest.mock`.
export const useCameraPermissions = createPermissionHook({
  getMethod: cameraSystem.getPermission,
  requestMethod: cameraSystem.requestPermission,
});

export const CameraView = (props) => <camera-view {...props} />;
