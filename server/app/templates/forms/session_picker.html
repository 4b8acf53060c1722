{% set name = field.input_name %}
{% set initial_count = 6 %}
{% set later_sessions = sessions[initial_count:] %}

{% macro render_session(session) %}
{{ inputs.render_option(name, session.session_id | string, session.service_name,
  form.format_time_range(session.start, session.end), session.available_seat_count) }}
{% endmacro %}

<fieldset class="field" id="{{ name }}-field" data-session-picker {{ inputs.render_error_attributes(name) }}>
  <legend class="label">{{ inputs.render_label_text(field.label, field.required) }} · {{ form.time_zone_label }}</legend>
  {{ inputs.render_error(name) }}
  {% for session in sessions[:initial_count] %}
  {{ render_session(session) }}
  {% else %}
  <p class="card secondary">No sessions have places right now. Check back soon, or message us.</p>
  {% endfor %}
  {% if later_sessions %}
  <details {{ "open" if values.get(name) in later_sessions | map(attribute="session_id") | map("string") else "" }}>
    <summary class="link">More times ({{ later_sessions | length }})</summary>
    <div class="field">{% for session in later_sessions %}{{ render_session(session) }}{% endfor %}</div>
  </details>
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
