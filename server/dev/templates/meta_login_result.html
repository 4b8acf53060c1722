{% extends "layout.html" %}
{% block title %}Returning to Foyer{% endblock %}
{% block content %}
<script>
  window.opener.postMessage({ returnUrl: {{ return_url | tojson }} }, {{ opener_origin | tojson }});
</script>
{% endblock %}
