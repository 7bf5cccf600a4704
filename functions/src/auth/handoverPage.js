import { escape as escapeHtml } from 'html-escaper';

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

function renderDocument(content) {
    return `<!doctype html><html lang="en-GB"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1"><title>Sign in to Rehal</title>
<style>${STYLESHEET}</style></head><body><main>${content}</main></body></html>`;
}

export function renderHandoverPage(query) {
    const entries = FORWARDED_PARAMETERS.map((name) => [name, query[name]]);
    if (!entries.every(([, value]) => typeof value === 'string' && value !== '')) {
        const html = renderDocument(`<h1>This link is incomplete</h1>
<p>Open Rehal and ask for a new sign-in link.</p>`);
        return { statusCode: 400, html };
    }
    const appUrl = `rehal://sign-in?${new URLSearchParams(entries)}`;
    const html = renderDocument(`<h1>Nearly there</h1><p>Finish signing in on this phone.</p>
<a href="${escapeHtml(appUrl)}">Open Rehal</a>
<p>If nothing happens, copy the link from the e-mail and choose “Paste the link” in Rehal.</p>`);
    return { statusCode: 200, html };
}
