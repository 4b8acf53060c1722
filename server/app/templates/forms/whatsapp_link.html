{% if form.whatsapp_url %}<a class="link" href="{{ form.whatsapp_url }}">Message us on WhatsApp</a>{% endif %}
