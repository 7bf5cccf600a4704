import { formatInviteCode } from '@rehal/functions/domain/people/inviteCode';
import i18n from '../../i18n/i18n';
import { html, renderPrintDocument } from '../html';
import { describeExpiry } from './describePeople';

const STYLESHEET = `
    .slips { display: grid; grid-template-columns: 1fr 1fr; }
    .slip { min-height: 54mm; padding: 4mm 5mm; border: 0.2mm dashed #9DABC2; break-inside: avoid; }
    .slip h2 { font-size: 13pt; line-height: 1.2; }
    .slip p { margin-block: 1mm; font-size: 8.5pt; line-height: 1.25; }
    .slip .code { font: bold 20pt/1.2 ui-monospace, monospace; letter-spacing: 0.08em; }`;

/** An A4 sheet of personal codes with cutting lines. */
export function renderSlipSheet({ slips, className, institution }) {
    const renderSlip = (slip) =>
        html`<section class="slip">
            <p class="secondary"><bdi>${institution.name}</bdi> · <bdi>${className}</bdi></p>
            <h2><bdi>${slip.name}</bdi></h2>
            <p>${slip.guardianName && i18n.t('people.slips.printedGuardian', { name: slip.guardianName })}</p>
            <p class="code"><bdi>${formatInviteCode(slip.code)}</bdi></p>
            <p>${i18n.t('people.slips.printedSteps')}</p>
            <p>${i18n.t('people.slips.printedSiblingSteps')}</p>
            <p class="secondary">${describeExpiry(slip, institution.timezone)}</p>
        </section>`;
    return renderPrintDocument({
        title: className,
        stylesheet: STYLESHEET,
        body: html`<main class="slips">${slips.map(renderSlip)}</main>`,
    });
}
