import { onRequest } from 'firebase-functions/https';
import { renderHandoverPage } from './handoverPage.js';

/** The continue URL of sign-in links sent from phones. It forwards the code to the app without using it. */
export const openApp = onRequest({ invoker: 'public' }, (request, response) => {
    const { statusCode, html } = renderHandoverPage(request.query);
    response
        .status(statusCode)
        .set({
            'Cache-Control': 'no-store',
            'Content-Security-Policy': "default-src 'none'; style-src 'unsafe-inline'",
            'Referrer-Policy': 'no-referrer',
        })
        .send(html);
});
