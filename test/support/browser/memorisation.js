export function getVerseCell(device, verse, status) {
    return device.page.getByRole('checkbox', { name: `Verse ${verse}, ${status}`, exact: true });
}

/** A verse's row in the text that a teacher marks. */
export function getVerseRow(device, verse) {
    return device.page.getByRole('checkbox', { name: `Verse ${verse}:` });
}

export async function openSurah(device, name) {
    await device.openTab('Memorisation');
    await device.getField('Search surahs').fill(name);
    await device.getButton(new RegExp(`^${name} ·`)).click();
}
