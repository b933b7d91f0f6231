<!doctype html>
<html lang="%LANG_ISO_CODE%">
    <head>
        <meta charset="utf-8" />
        <meta
            name="viewport"
            content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
        />
        <title>%WEB_TITLE%</title>
        <link rel="apple-touch-icon" href="/icons/apple-touch.png" />
        <style>
            html,
            body,
            #root {
                height: 100%;
            }
            body {
                overflow: hidden;
                overscroll-behavior: none;
            }
            #root {
                display: flex;
            }
            /* Inside the control, since cards clip what lies outside. */
            :where(:focus-visible) {
                outline: 3px solid var(--ring);
                outline-offset: -3px;
                border-radius: 10px;
            }
            :where(button:focus-visible) {
                box-shadow: inset 0 0 0 5px var(--ring-gap);
            }
            :where(:has(> [role='switch']:focus-visible)) {
                outline: 3px solid var(--ring);
                outline-offset: 3px;
                border-radius: 10px;
            }
        </style>
    </head>
    <body>
        <noscript>Turn on JavaScript to use this app.</noscript>
        <div id="root"></div>
        <p
            id="too-old"
            style="
                margin: 4em 2em;
                font:
                    17px system-ui,
                    sans-serif;
            "
            hidden
        >
            This browser is too old for Study Timer Friends. Update it, or use
            another. An iPhone needs iOS 15.4 or later.
        </p>
        <script>
            // The newest things that the bundle needs. This must run anywhere.
            if (![].at || !Object.hasOwn) {
                document.body.removeChild(document.getElementById('root'));
                document.getElementById('too-old').hidden = false;
                window.stop();
            }
        </script>
    </body>
</html>
