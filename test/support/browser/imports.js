/** On an import screen, picks a file with the given text or bytes. */
export async function chooseImportFile(device, name, content) {
    const pendingChooser = device.page.waitForEvent('filechooser');
    await device.getButton('Choose a file').click();
    await (
        await pendingChooser
    ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}
