import { escape as escapeHtml } from 'html-escaper';
import { HANDOVER_TEXTS } from './handoverTexts.js';

const FORWARDED_PARAMETERS = ['apiKey', 'oobCode', 'mode'];

const STYLESHEET = `
    body { margin: 0; min-height: 100vh; display: grid; place-items: center; background: #F1F6FD;
        color: #0F172A; font: 16px/1.5 system-ui, sans-serif; }
    main { margin: 20px; padding: 32px 24px; max-width: 340px; border-radius: 16px; background: #FFF;
        text-align: center; }
    h1 { margin: 0; font-size: 24px; }
    p { color: #51607A; }
    a { display: block; padding: 14px; border-radius: 12px; background: #245FBF; color: #FFF;
        font-weight: 600; text-decoration: none; }`;

function renderDocument({ language, direction, title }, content) {
    return `<!doctype html><html lang="${language}" dir="${direction}"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1"><title>${title}</title>
<style>${STYLESHEET}</style></head><body><main>${content}</main></body></html>`;
}

/** `query.language` is the language of the app that asked for the link. */
export function renderHandoverPage(query) {
    const texts = HANDOVER_TEXTS.find(({ language }) => language === query.language) ?? HANDOVER_TEXTS[0];
    const entries = FORWARDED_PARAMETERS.map((name) => [name, query[name]]);
    if (!entries.every(([, value]) => typeof value === 'string' && value !== '')) {
        const content = `<h1>${texts.incompleteHeading}</h1><p>${texts.incompleteHint}</p>`;
        return { statusCode: 400, html: renderDocument(texts, content) };
    }
    const appUrl = `rehal://sign-in?${new URLSearchParams(entries)}`;
    const content = `<h1>${texts.heading}</h1><p>${texts.instruction}</p>
<a href="${escapeHtml(appUrl)}">${texts.openApp}</a><p>${texts.pasteHint}</p>`;
    return { statusCode: 200, html: renderDocument(texts, content) };
}
