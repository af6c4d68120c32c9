<!doctype html>
<html lang="$locale">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>$title</title>
    <style>
      body {
        margin: 0;
        min-height: 100vh;
        display: grid;
        place-items: center;
        background: #0e3f31;
        color: #ffffff;
        font-family: system-ui, sans-serif;
        line-height: 1.5;
      }
      main {
        max-width: 24rem;
        padding: 1.5rem;
      }
      header {
        color: #f4cb4e;
        font-size: 1.25rem;
        font-weight: 800;
      }
      h1 {
        margin: 1rem 0 0;
        font-size: 1.875rem;
        line-height: 1.2;
      }
      a {
        display: block;
        margin: 2rem 0 1.5rem;
        padding: 1rem;
        border-radius: 1rem;
        background: #f4cb4e;
        color: #1f1a05;
        font-weight: 700;
        text-align: center;
        text-decoration: none;
      }
      small {
        color: #e1eee5;
        font-size: 0.875rem;
      }
    </style>
  </head>
  <body>
    <main>
      <header>Paperbark</header>
      <h1>$title</h1>
      <p>$instructions</p>
      <a href="$app_link">$button</a>
      <small>$hint</small>
    </main>
  </body>
</html>
