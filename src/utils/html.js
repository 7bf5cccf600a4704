import { escape as escapeHtml } from 'html-escaper';
import i18n, { getDirection } from '../i18n/i18n';

class Markup {
    constructor(text) {
        this.text = text;
    }
}

function renderValue(value) {
    if (value instanceof Markup) return value.text;
    if (Array.isArray(value)) return value.map(renderValue).join('');
    return escapeHtml(String(value ?? ''));
}

/** A template tag that escapes every value, except the result of another `html` template. */
export function html(strings, ...values) {
    return new Markup(
        strings.reduce((text, string, index) => text + renderValue(values[index - 1]) + string),
    );
}

const BASE_STYLESHEET = `
    @page { size: A4; margin: 12mm; }
    * { box-sizing: border-box; print-color-adjust: exact; -webkit-print-color-adjust: exact; }
    body { margin: 0; color: #0F172A; font: 11pt/1.4 system-ui, sans-serif; overflow-wrap: anywhere; }
    h1, h2, h3, p { margin: 0; }
    .secondary { color: #51607A; }`;

/** A complete page for printer.printHtml. `stylesheet` is trusted CSS, and `body` is an `html` template. */
export function renderPrintDocument({ title, stylesheet, body }) {
    const styleElement = new Markup(`<style>${BASE_STYLESHEET}${stylesheet}</style>`);
    return html`<!doctype html>
        <html lang="${i18n.language}" dir="${getDirection()}">
            <head>
                <meta charset="utf-8" />
                <title>${title}</title>
                ${styleElement}
            </head>
            <body>
                ${body}
            </body>
        </html>`.text;
}
