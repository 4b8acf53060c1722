{# Import with context: the macros read `values` and `errors`. #}
{% from "forms/icons.html" import render_icon %}

{% macro render_error(name) %}
{% if name in errors %}<p class="error" id="{{ name }}-error">{{ errors[name] }}</p>{% endif %}
{% endmacro %}

{% macro render_error_attributes(name) %}
{% if name in errors %}aria-invalid="true" aria-describedby="{{ name }}-error"{% endif %}
{% endmacro %}

{% macro render_label_text(label, required) %}
<bdi>{{ label }}</bdi>{% if not required %} <span class="secondary">(optional)</span>{% endif %}
{% endmacro %}

{% macro render_text_input(name, label, required, type="text", autocomplete="off", max_length=max_answer_length) %}
<div class="field" id="{{ name }}-field">
  <label class="label" for="{{ name }}">{{ render_label_text(label, required) }}</label>
  <input class="input" id="{{ name }}" name="{{ name }}" type="{{ type }}" dir="auto" value="{{ values.get(name, '') }}"
    autocomplete="{{ autocomplete }}" maxlength="{{ max_length }}" {{ "required" if required else "" }}
    {{ render_error_attributes(name) }} />
  {{ render_error(name) }}
</div>
{% endmacro %}

{% macro render_option(name, value, title, detail=none, seat_count=none) %}
<label class="option">
  <input type="radio" name="{{ name }}" value="{{ value }}" {{ "checked" if values.get(name) == value else "" }} />
  <span class="mark">{{ render_icon("check") }}</span>
  <span class="text">
    <strong dir="auto">{{ title }}</strong>
    {% if detail %}<span class="secondary">{{ detail }}</span>{% endif %}
  </span>
  {% if seat_count %}<span class="tag {{ 'warning' if seat_count <= 2 else 'success' }}">{{ seat_count }} left</span>{% endif %}
</label>
{% endmacro %}

{% macro render_choice(field) %}
<fieldset class="field" id="{{ field.input_name }}-field" {{ render_error_attributes(field.input_name) }}>
  <legend class="label">{{ render_label_text(field.label, field.required) }}</legend>
  {{ render_error(field.input_name) }}
  {% for option in field.options %}{{ render_option(field.input_name, option, option) }}{% endfor %}
</fieldset>
{% endmacro %}
