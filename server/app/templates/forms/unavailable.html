{% extends "forms/layout.html" %}

{% block title %}Not available{% endblock %}

{% block content %}
{% from "forms/icons.html" import render_icon %}
<div class="outcome">
  <span class="hero">{{ render_icon("alert") }}</span>
  {% if form %}
  <p class="business" dir="auto">{{ form.business_name }}</p>
  <h1>This form is closed</h1>
  <p class="description">It isn’t taking answers right now. Message us and we’ll help.</p>
  {% include "forms/whatsapp_link.html" %}
  {% else %}
  <h1>Can’t find this page</h1>
  <p class="description">Check the link, or ask whoever sent it for a new one.</p>
  {% endif %}
</div>
{% endblock %}
