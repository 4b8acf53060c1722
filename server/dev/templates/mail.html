{% extends "layout.html" %}
{% block title %}Mail{% endblock %}
{% block content %}
{% for mail in mails %}
<article>
  <strong>{{ mail.subject }}</strong> to {{ mail.recipient }}
  <pre>{{ mail.body }}</pre>
</article>
{% else %}
<p>No mail yet. Ask for a sign-in code in the app, then reload this page.</p>
{% endfor %}
{% endblock %}
