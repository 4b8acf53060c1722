{% set name = field.input_name %}
{% set page_size = 6 %}
{% set session_ids = sessions | map(attribute="session_id") | map("string") | list %}
{% set chosen_index = session_ids.index(values[name]) if values.get(name) in session_ids else 0 %}

{# Renders one page of sessions, and nests the rest in a disclosure that is open if it holds the chosen one. #}
{% macro render_sessions(start_index) %}
{% set end_index = start_index + page_size %}
{% for session in sessions[start_index:end_index] %}
{{ inputs.render_option(name, session.session_id | string, session.service_name,
  form.format_time_range(session.start, session.end), session.available_seat_count) }}
{% endfor %}
{% if end_index < sessions | length %}
<details {{ "open" if chosen_index >= end_index else "" }}>
  <summary class="link">Later times</summary>
  <div class="field">{{ render_sessions(end_index) }}</div>
</details>
{% endif %}
{% endmacro %}

<fieldset class="field" id="{{ name }}-field" data-session-picker {{ inputs.render_error_attributes(name) }}>
  <legend class="label">{{ inputs.render_label_text(field.label, field.required) }} · {{ form.time_zone_label }}</legend>
  {{ inputs.render_error(name) }}
  {{ render_sessions(0) }}
  {% if not sessions %}
  <p class="card secondary">No sessions have places right now. Check back soon, or message us.</p>
  {% include "forms/whatsapp_link.html" %}
  {% endif %}
  {% if sessions and not field.required %}{{ inputs.render_option(name, "", "No session for now") }}{% endif %}
</fieldset>

{% if sessions and field.guest_limit %}
<div class="field" id="guests-field">
  <div class="row">
    <label class="text" for="guests">
      <strong>Extra guests</strong>
      <span class="secondary">Each guest takes a place</span>
    </label>
    <div class="stepper">
      <button type="button" data-step="-1" aria-label="Remove a guest" hidden>{{ render_icon("minus") }}</button>
      <input class="input" id="guests" name="guests" type="number" inputmode="numeric" min="0"
        max="{{ field.guest_limit }}" value="{{ values.get('guests', '0') }}" {{ inputs.render_error_attributes("guests") }} />
      <button type="button" data-step="1" aria-label="Add a guest" hidden>{{ render_icon("plus") }}</button>
    </div>
  </div>
  {{ inputs.render_error("guests") }}
</div>
{% endif %}
