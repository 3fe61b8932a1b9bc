<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Fondly preview</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: flex;
        align-items: center;
        justify-content: center;
        gap: 40px;
        height: 100vh;
        margin: 0;
        background: #3b3b43;
        color: #fff;
        font:
          15px/1.5 system-ui,
          sans-serif;
      }
      iframe {
        width: 390px;
        height: min(844px, 100vh - 32px);
        border: 0;
        border-radius: 46px;
        box-shadow: 0 24px 80px #0006;
      }
      aside {
        width: 240px;
      }
      h1 {
        margin: 0;
        font-size: 17px;
      }
      output {
        font-size: 28px;
        font-weight: 700;
        letter-spacing: 4px;
      }
      @media (max-width: 720px) {
        iframe {
          width: 100%;
          height: 100%;
          border-radius: 0;
        }
        aside {
          display: none;
        }
      }
    </style>
  </head>
  <body>
    <iframe src="./phone.html" title="Fondly"></iframe>
    <aside>
      <h1>Fondly preview</h1>
      <p>
        Sign in with any valid phone number. No text message is sent: the code
        appears here and in the server log.
      </p>
      <output aria-label="Last code"></output>
    </aside>
    <script type="module" src="./showLastCode.ts"></script>
  </body>
</html>
