<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Ebbline</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="./desk.css" />
    </head>
    <body>
        <iframe src="./phone.html" title="Ebbline on a phone" allow="autoplay"></iframe>
        <aside>
            <h1>Preview controls</h1>
            <p>These stand in for the phone and the store. They are not part of the app.</p>
            <div id="controls"></div>
        </aside>
    </body>
</html>
