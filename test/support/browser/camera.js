/** Runs in the page. Its camera films a canvas, so the app's real decoder reads whatever is painted there. */
export function installCanvasCamera() {
    const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 480 });
    let image = null;

    function paintFrame() {
        const context = canvas.getContext('2d');
        context.fillStyle = '#22304A';
        context.fillRect(0, 0, canvas.width, canvas.height);
        if (image) context.drawImage(image, 200, 80, 240, 240);
    }

    window.setCameraImage = async (bytes) => {
        image = bytes && (await createImageBitmap(new Blob([new Uint8Array(bytes)])));
        paintFrame();
    };

    if (!navigator.mediaDevices) return;
    let paintTimer = null;
    navigator.mediaDevices.getUserMedia = async () => {
        // A canvas stream emits a frame only when the canvas is painted.
        paintTimer ??= setInterval(paintFrame, 100);
        return canvas.captureStream();
    };
}

/** Holds a PNG in front of the page's camera, or takes it away if `png` is null. */
export function showToCamera(page, png) {
    return page.evaluate((bytes) => window.setCameraImage(bytes), png && [...png]);
}
