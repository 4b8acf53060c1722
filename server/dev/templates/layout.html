<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}{% endblock %} · Foyer stand-ins</title>
    <style>
      :root { color-scheme: light dark; font: 15px/1.5 system-ui, sans-serif; }
      body { margin: 0 auto; max-width: 46rem; padding: 1rem; }
      nav { display: flex; flex-wrap: wrap; gap: 1rem; }
      article, fieldset { border: 1px solid #8885; border-radius: 12px; margin: 0.75rem 0; padding: 0.75rem 1rem; }
      label { display: block; margin: 0.5rem 0; }
      input, select, textarea, button { box-sizing: border-box; font: inherit; max-width: 100%; padding: 0.4rem 0.6rem; }
      textarea { width: 100%; }
      pre { margin: 0; white-space: pre-wrap; }
    </style>
  </head>
  <body>
    <nav><a href="/meta/">Play the customer</a><a href="/mail/">Mail</a><a href="/emitter/">Socket.IO emitter</a></nav>
    <h1>{{ self.title() }}</h1>
    {% block content %}{% endblock %}
  </body>
</html>
