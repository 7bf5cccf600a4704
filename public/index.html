<!doctype html>
<html lang="%LANG_ISO_CODE%">
    <head>
        <meta charset="utf-8" />
        <meta
            name="viewport"
            content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
        />
        <!-- The Firestore SDK would request an image from google.com each time that its connection drops. -->
        <meta http-equiv="Content-Security-Policy" content="img-src 'self' data: blob:; object-src 'none'" />
        <title>%WEB_TITLE%</title>
        <link rel="manifest" href="/manifest.webmanifest" />
        <link rel="apple-touch-icon" href="/icon-512.png" />
        <style>
            html,
            body,
            #root {
                height: 100%;
            }
            body {
                overflow: hidden;
                background: #f1f6fd;
            }
            #root {
                display: flex;
            }
            /* Hidden tabs keep their scroll position, and are not restyled or painted on a tab switch. */
            [inert] {
                content-visibility: hidden;
            }
            /* The ring is inset, because lists and cards clip what lies outside them. */
            :focus-visible {
                outline: 2px solid #4a86e8;
                outline-offset: -2px;
            }
            /* The white line separates the ring from a blue control. */
            :is(button, [role='radio'], [role='checkbox']):focus-visible {
                box-shadow: inset 0 0 0 4px #fff;
            }
            h1:focus-visible {
                outline: none;
            }
            @media (prefers-color-scheme: dark) {
                body {
                    background: #0b1222;
                }
            }
        </style>
    </head>
    <body>
        <noscript>Rehal needs JavaScript.</noscript>
        <div id="root"></div>
    </body>
</html>
