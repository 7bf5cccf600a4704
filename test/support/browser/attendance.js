import { expect } from '@playwright/test';

/** Opens My QR, and resolves to a picture of the code on the student's screen. */
export async function captureQrCode(student) {
    await student.getButton('My QR').click();
    return student.page.getByRole('img', { name: 'Your attendance code' }).screenshot();
}

export async function startSessionOn(teacher, className = 'Hifz 2') {
    await teacher.getButton(`Start session, ${className}`).click();
    await expect(teacher.getButton('End session')).toBeVisible();
    await teacher.page.waitForURL(/\/sessions\//);
    return new URL(teacher.page.url()).pathname.split('/').at(-1);
}

export function getRow(teacher, name, status) {
    return teacher.getButton(`${name}, ${status}`);
}

export function getStat(device, label, value) {
    return device.page.getByRole('group', { name: `${label}: ${value}`, exact: true });
}
