<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Offline Social Feed: demo</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="page.css" />
    <script type="module" src="page.js"></script>
  </head>
  <body>
    <header>
      <div class="title">
        <h1>Offline Social Feed</h1>
        <span class="tag">Simulated radio</span>
      </div>
      <p>Name both phones, turn on Nearby in each, then write a post on one.</p>
      <div class="controls">
        <div id="pairs" class="switches" role="group" aria-label="Range"></div>
        <button id="add" type="button">+ Add a phone</button>
      </div>
      <p id="stopped" role="alert" hidden>
        The demo has stopped. Start it again, then reload this page.
      </p>
    </header>
    <main id="phones"></main>

    <template id="phone">
      <section>
        <div class="bar">
          <h2></h2>
          <div class="switches" role="group"></div>
        </div>
        <iframe></iframe>
      </section>
    </template>
    <template id="switch">
      <label><input type="checkbox" role="switch" /><span></span></label>
    </template>
  </body>
</html>
