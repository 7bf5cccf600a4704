export const getCounter = (device) => device.getButton(/^Count, /);
export const getCounterValue = (device) => device.page.getByTestId('counter-value');

export async function tapCounter(device, tapCount) {
    for (let index = 0; index < tapCount; index += 1) await getCounter(device).click();
}
