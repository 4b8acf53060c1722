{% extends "forms/layout.html" %}

{% block content %}
{% from "forms/icons.html" import render_icon %}
<div class="outcome">
  <span class="hero">{{ render_icon("alert" if session and session.is_cancelled else "check") }}</span>
  <p class="business" dir="auto">{{ form.business_name }}</p>
  {% if not session %}
  <h1>Thank you</h1>
  <p class="description">We’ve received your answers.</p>
  {% elif session.is_cancelled %}
  <h1>This booking was cancelled or moved</h1>
  {% else %}
  <h1>You’re booked</h1>
  {% endif %}
</div>

{% if session %}
<div class="card text">
  <strong dir="auto">{{ session.service_name }}</strong>
  <span>{{ form.format_time_range(session.start, session.end) }} · {{ form.time_zone_label }}</span>
  {% if session.location %}<span class="secondary" dir="auto">{{ session.location }}</span>{% endif %}
  <span class="secondary">
    {% if session.guest_count %}
    {{ session.guest_count + 1 }} places: you and {{ session.guest_count }} {{ "guest" if session.guest_count == 1 else "guests" }}
    {% else %}
    1 place
    {% endif %}
  </span>
</div>
{% if not session.is_cancelled %}
<a class="button" href="{{ form.path }}/confirmations/{{ session.submission_id }}/booking.ics">
  {{ render_icon("calendar") }} Add to calendar
</a>
<p class="secondary centered">
  Message us to change or cancel. If you had already booked this session, you keep one booking, with the larger number of guests.
</p>
{% endif %}
{% include "forms/whatsapp_link.html" %}
{% if form.active %}<a class="link" href="{{ form.path }}">Make another booking</a>{% endif %}
{% endif %}
{% endblock %}
