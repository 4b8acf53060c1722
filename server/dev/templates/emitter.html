{% extends "layout.html" %}
{% block title %}Socket.IO emitter{% endblock %}
{% block content %}
<p>Emits an event to every client connected to this server. Start the app with <code>SOCKET_STAND_IN=1 npm run dev</code> to connect it here instead of to the API. The payload schemas are in <code>server/openapi.json</code>.</p>
<form method="post">
  <label>Event <select name="name">{% for name in event_names %}<option>{{ name }}</option>{% endfor %}</select></label>
  <label>Payload (JSON) <textarea name="payload" rows="10">{}</textarea></label>
  <button>Emit</button>
</form>
{% endblock %}
