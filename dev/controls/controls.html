<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Carreira update controls</title>
    <style>
      body {
        max-width: 36rem;
        margin: 2rem auto;
        padding: 0 1rem;
        font: 1rem/1.5 system-ui;
        color: #14262e;
        background: #f5f1ea;
      }
      label {
        display: block;
        margin: 0.5rem 0;
        padding: 0.75rem 1rem;
        border-radius: 0.75rem;
        background: white;
        accent-color: #bc4518;
      }
    </style>
  </head>
  <body>
    <h1>Update controls</h1>
    <p>Choose what the dataset server serves, then use More, Check for updates in the app.</p>
    <form>
      <label><input type="radio" name="name" value="normal" /> <b>Reset:</b> the published datasets</label>
      <label
        ><input type="radio" name="name" value="update" /> <b>Good update:</b> a new version with the same
        times</label
      >
      <label
        ><input type="radio" name="name" value="retimed" /> <b>Retimed update:</b> every bus 5 minutes
        later</label
      >
      <label
        ><input type="radio" name="name" value="shortened" /> <b>Shortened window:</b> valid until
        <input type="date" name="validTo" aria-label="Valid until"
      /></label>
      <label
        ><input type="radio" name="name" value="corrupt" /> <b>Corrupt file:</b> a new version,
        truncated</label
      >
      <label
        ><input type="radio" name="name" value="stalled" /> <b>Stalled response:</b> a download that stops
        halfway</label
      >
      <label><input type="radio" name="name" value="serverError" /> <b>Server error:</b> status 500</label>
    </form>
    <p role="status"></p>
    <script type="module">
      const form = document.querySelector('form');

      async function requestScenario(method, query = '') {
        const scenario = await (await fetch(`/controls/scenario?${query}`, { method })).json();
        document.querySelector('[role=status]').textContent = scenario.error ?? `Serving: ${scenario.name}`;
        for (const [field, value] of Object.entries(scenario.error ? {} : scenario)) {
          form.elements[field].value = value;
        }
      }

      form.elements.validTo.valueAsDate = new Date();
      form.addEventListener('change', () => requestScenario('PUT', new URLSearchParams(new FormData(form))));
      await requestScenario('GET');
    </script>
  </body>
</html>
