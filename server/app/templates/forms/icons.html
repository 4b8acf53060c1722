{# Lucide icons (ISC licence). #}
{% macro render_icon(name) %}
<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
  {% if name == "check" %}
  <path d="M20 6 9 17l-5-5" />
  {% elif name == "minus" %}
  <path d="M5 12h14" />
  {% elif name == "plus" %}
  <path d="M5 12h14M12 5v14" />
  {% elif name == "alert" %}
  <circle cx="12" cy="12" r="10" /><path d="M12 8v4M12 16h.01" />
  {% elif name == "calendar" %}
  <rect width="18" height="18" x="3" y="4" rx="2" /><path d="M8 2v4M16 2v4M3 10h18" />
  {% endif %}
</svg>
{% endmacro %}
