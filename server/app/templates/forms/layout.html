<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>{% block title %}{{ form.title }} · {{ form.business_name }}{% endblock %}</title>
    <link rel="icon" href="/f/assets/icon.svg" />
    <link rel="stylesheet" href="/f/assets/theme.css" />
    <link rel="stylesheet" href="/f/assets/form.css" />
    {% block head %}{% endblock %}
  </head>
  <body>
    <main>{% block content %}{% endblock %}</main>
  </body>
</html>
