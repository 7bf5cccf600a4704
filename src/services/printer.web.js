const FRAME_ID = 'print-frame';

/** expo-print would print the app's own page, so the document goes into a hidden frame. */
export async function printHtml(html) {
    document.getElementById(FRAME_ID)?.remove();
    const frame = document.createElement('iframe');
    frame.id = FRAME_ID;
    frame.sandbox = 'allow-same-origin allow-modals';
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
    frame.srcdoc = html;
    await new Promise((resolve) => {
        frame.onload = resolve;
        document.body.append(frame);
    });
    frame.contentWindow.print();
}
