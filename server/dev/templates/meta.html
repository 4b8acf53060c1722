{% extends "layout.html" %}
{% block title %}Play the customer{% endblock %}
{% block content %}
<nav>
  {% for item in accounts %}
  {% if item.id == account.id %}<strong>{{ item.name }} on {{ item.platform }}</strong>
  {% else %}<a href="?account_id={{ item.id }}">{{ item.name }} on {{ item.platform }}</a>{% endif %}
  {% else %}
  No account yet. Connect a channel in the app to create one.
  {% endfor %}
</nav>
{% if account %}
{% set base_path = "/meta/page/" ~ account.id %}
<form method="post" action="{{ base_path }}/messages">
  <fieldset>
    <legend>Write to the business</legend>
    {% if not account.subscribed_fields %}<p>This account is not connected, so Foyer receives nothing.</p>{% endif %}
    <label>From
      <select name="sender_id">
        <option value="">A new customer</option>
        {% for contact in contacts.values() %}
        <option value="{{ contact.id }}" {{ "selected" if contact.id == sender_id }}>{{ contact.name or contact.id }}</option>
        {% endfor %}
      </select>
    </label>
    <label>Name, if new <input name="name" value="Alex Wong" required /></label>
    <label>Text <textarea name="text" rows="2" autofocus></textarea></label>
    <label><input type="checkbox" name="has_photo" /> Attach a photo</label>
    <button>Send</button>
  </fieldset>
</form>

<h2>What the business sent <small><a href="">Reload</a></small></h2>
{% for message in messages %}
<article>
  <small>{{ message.type }} to {{ contacts[message.recipient_id].name if message.recipient_id in contacts else message.recipient_id }}, {{ message.created_at.strftime("%H:%M:%S UTC") }}</small>
  <pre>{{ message.text }}</pre>
  {% for media in message.media %}
  {% set url = base_path ~ "/media/" ~ media.id %}
  <a href="{{ url }}">{% if media.mime_type.startswith("image/") %}<img src="{{ url }}" alt="{{ media.filename }}" height="120" />{% else %}{{ media.filename }}{% endif %}</a>
  {% endfor %}
  <form method="post" action="{{ base_path }}/reactions">
    <input type="hidden" name="message_id" value="{{ message.id }}" />
    <input type="hidden" name="sender_id" value="{{ message.recipient_id }}" />
    <button formaction="{{ base_path }}/reads">Read</button>
    <button name="emoji" value="👍">👍</button>
    <button name="emoji" value="❤️">❤️</button>
    <button>Remove reaction</button>
  </form>
</article>
{% else %}
<p>Nothing yet. Reply in the app, then reload.</p>
{% endfor %}

<form method="post" action="{{ base_path }}/faults">
  <fieldset>
    <legend>Inject a fault ({{ account.faults | length }} waiting)</legend>
    <label>Kind <select name="kind">{% for kind in fault_kinds %}<option>{{ kind }}</option>{% endfor %}</select></label>
    <label>Operation <select name="operation">{% for name in operations %}<option>{{ name }}</option>{% endfor %}</select></label>
    <label>Starting with call number <input type="number" name="callNumber" value="1" min="1" required /></label>
    <label>Number of calls <input type="number" name="count" value="1" min="1" required /></label>
    <button>Inject</button>
  </fieldset>
</form>

<fieldset>
  <legend>Values for connecting with a token</legend>
  <pre>{{ credentials | tojson(indent=2) }}</pre>
</fieldset>
{% endif %}
{% endblock %}
