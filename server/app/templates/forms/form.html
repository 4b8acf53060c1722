{% extends "forms/layout.html" %}

{% block head %}<script type="module" src="/f/assets/form.js"></script>{% endblock %}

{% block content %}
{% from "forms/icons.html" import render_icon %}
{% import "forms/inputs.html" as inputs with context %}
{% set needs_session = form.session_picker is not none and form.session_picker.required %}
<header>
  <p class="business" dir="auto">{{ form.business_name }}</p>
  <h1 dir="auto">{{ form.title }}</h1>
  {% if form.description %}<p class="description" dir="auto">{{ form.description }}</p>{% endif %}
</header>

{% if notice or errors %}
<div class="banner" role="alert">
  {{ render_icon("alert") }}
  {% if notice %}
  <p>{{ notice }}</p>
  {% else %}
  <a href="#{{ errors | first }}-field">Not sent yet. Check what’s marked below.</a>
  {% endif %}
</div>
{% endif %}

<form method="post" action="{{ form.path }}" novalidate>
  <input type="hidden" name="token" value="{{ token }}" />
  {{ inputs.render_text_input("name", "Your name", true, autocomplete="name", max_length=max_name_length) }}
  {{ inputs.render_text_input("phone", "Mobile number", true, type="tel", autocomplete="tel") }}

  {% for field in form.fields %}
  {% if field.type == "sessionPicker" %}
  {% include "forms/session_picker.html" %}
  {% elif field.type == "choice" %}
  {{ inputs.render_choice(field) }}
  {% else %}
  {{ inputs.render_text_input(field.input_name, field.label, field.required, "tel" if field.type == "phone" else "text") }}
  {% endif %}
  {% endfor %}

  <label class="consent">
    <input type="checkbox" name="consent" value="yes" {{ "checked" if values.get("consent") == "yes" else "" }} />
    <span class="mark">{{ render_icon("check") }}</span>
    <span><bdi>{{ form.business_name }}</bdi> may send me confirmations and reminders on WhatsApp</span>
  </label>

  <button class="button" type="submit" {{ "disabled" if needs_session and not sessions else "" }}>
    {{- "Book" if needs_session else "Send" -}}
  </button>
</form>
{% endblock %}
