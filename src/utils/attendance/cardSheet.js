import { buildCardPayload } from '@rehal/functions/domain/attendance/qrPayload';
import { create as createQrCode } from 'qrcode';
import i18n from '../../i18n/i18n';
import { html, renderPrintDocument } from '../html';

const QUIET_ZONE_MODULE_COUNT = 4;

const STYLESHEET = `
    .cards { display: grid; grid-template-columns: 1fr 1fr; }
    .card { display: flex; align-items: center; gap: 2mm; min-height: 54mm; padding: 3mm;
        border: 0.2mm dashed #9DABC2; break-inside: avoid; }
    .card svg { flex: none; width: 42mm; height: 42mm; }
    .card h2 { font-size: 13pt; line-height: 1.2; }
    .card p { margin-block: 1mm; font-size: 9pt; }`;

function renderQrCode(payload) {
    const { size, data } = createQrCode(payload).modules;
    const pathData = Array.from(data, (isDark, index) =>
        isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
    ).join('');
    const origin = -QUIET_ZONE_MODULE_COUNT;
    const extent = size + 2 * QUIET_ZONE_MODULE_COUNT;
    return html`<svg viewBox="${origin} ${origin} ${extent} ${extent}" shape-rendering="crispEdges">
        <path d="${pathData}" />
    </svg>`;
}

/** An A4 sheet of cards, ten to a page, with cutting lines. */
export function renderCardSheet({ cards, className, institutionName }) {
    const renderCard = ({ name, secret }) =>
        html`<section class="card">
            ${renderQrCode(buildCardPayload(secret))}
            <header>
                <p class="secondary"><bdi>${institutionName}</bdi></p>
                <h2><bdi>${name}</bdi></h2>
                <p><bdi>${className}</bdi></p>
                <p class="secondary">${i18n.t('attendance.cards.printedHint')}</p>
            </header>
        </section>`;
    return renderPrintDocument({
        title: className,
        stylesheet: STYLESHEET,
        body: html`<main class="cards">${cards.map(renderCard)}</main>`,
    });
}
