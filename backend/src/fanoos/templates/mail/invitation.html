{% extends "mail/layout.html" %}
{% block action %}
<a
  href="{{ link }}"
  style="display: inline-block; padding: 13px 32px; border-bottom: 4px solid #96660a;
    border-radius: 28px; background: #c58b1b; color: #3a2400; font-weight: bold;
    text-decoration: none"
>{{ strings.action }}</a>
{% endblock %}
