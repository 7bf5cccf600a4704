import { pressButton, pressByRole, typeText } from './interactions';

export async function previewPastedLines(lines) {
    await pressByRole('radio', 'Paste');
    await typeText('Pasted cells', lines.join('\n'));
    await pressButton('Preview');
}
