// These functions run in the page before the app, so they cannot use anything outside themselves.

/** Replaces the camera with a canvas. The app still decodes its frames with the real decoder. */
export function installFakeCamera(initialPermission) {
  const canvas = Object.assign(document.createElement('canvas'), { width: 480, height: 640 });
  const streams = [];
  let image = null;

  function drawFrame() {
    const context = canvas.getContext('2d');
    context.fillStyle = '#3a3a42';
    context.fillRect(0, 0, canvas.width, canvas.height);
    if (!image) return;
    const scale = Math.min(canvas.width / image.width, canvas.height / image.height, 1);
    const [width, height] = [image.width * scale, image.height * scale];
    context.drawImage(
      image,
      (canvas.width - width) / 2,
      (canvas.height - height) / 2,
      width,
      height,
    );
  }

  const camera = {
    permission: initialPermission,
    isOn: () => streams.some((stream) => stream.active),
    async showImage(url) {
      image = url && (await createImageBitmap(await (await fetch(url)).blob()));
      drawFrame();
    },
  };
  window.fakeCamera = camera;
  setInterval(() => camera.isOn() && drawFrame(), 100);

  const queryPermission = navigator.permissions.query.bind(navigator.permissions);
  navigator.permissions.query = async (descriptor) =>
    descriptor.name === 'camera' ? { state: camera.permission } : queryPermission(descriptor);

  navigator.mediaDevices.getUserMedia = async () => {
    if (camera.permission === 'denied') {
      throw new DOMException('Permission denied', 'NotAllowedError');
    }
    camera.permission = 'granted';
    const stream = canvas.captureStream();
    const [track] = stream.getVideoTracks();
    const settings = { ...track.getSettings(), facingMode: 'environment' };
    track.getSettings = () => settings;
    track.applyConstraints = async () => {};
    streams.push(stream);
    drawFrame();
    return stream;
  };
}

/** Lets a test set what the system reports. Airplane mode lasts through a reload. */
export function installFakeSystemState() {
  let isInBackground = false;
  Object.defineProperty(navigator, 'onLine', { get: () => !sessionStorage.isAirplaneMode });
  Object.defineProperty(document, 'visibilityState', {
    get: () => (isInBackground ? 'hidden' : 'visible'),
  });

  window.fakeSystem = {
    setAirplaneMode(isEnabled) {
      sessionStorage.isAirplaneMode = isEnabled ? 'true' : '';
      window.dispatchEvent(new Event(isEnabled ? 'offline' : 'online'));
    },
    setBackground(isEnabled) {
      isInBackground = isEnabled;
      document.dispatchEvent(new Event('visibilitychange'));
    },
  };

  // Headless Chromium has no screen to keep awake and no print dialog.
  navigator.wakeLock.request = async () =>
    Object.assign(new EventTarget(), { release: async () => {} });
  window.print = () => {};
}
