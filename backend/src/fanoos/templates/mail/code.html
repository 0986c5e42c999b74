{% extends "mail/layout.html" %}
{% block action %}
<p
  dir="ltr"
  style="margin: 0; padding: 16px; border-radius: 12px; background: #faf7ee;
    font: bold 32px/1.2 'Courier New', monospace; letter-spacing: 6px"
>{{ code }}</p>
{% endblock %}
