<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Beatbook preview</title>
        <link rel="icon" href="./favicon.svg" />
        <link rel="stylesheet" href="./fonts.css" />
        <link rel="stylesheet" href="./phone.css" />
        <link rel="stylesheet" href="./panel.css" />
    </head>
    <body>
        <div id="root"></div>
        <div id="system"></div>
        <aside id="panel" aria-label="Preview controls"></aside>
        <script type="module" src="./main.jsx"></script>
    </body>
</html>
