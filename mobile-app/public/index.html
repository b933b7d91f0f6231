<!doctype html>
<html lang="%LANG_ISO_CODE%">
    <head>
        <meta charset="utf-8" />
        <meta
            name="viewport"
            content="width=device-width, initial-scale=1, viewport-fit=cover"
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
        </style>
    </head>
    <body>
        <noscript>Turn on JavaScript to use this app.</noscript>
        <div id="root"></div>
    </body>
</html>
