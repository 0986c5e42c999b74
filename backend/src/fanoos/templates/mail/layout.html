<!doctype html>
<html lang="{{ language }}" dir="{{ direction }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ strings.subject }}</title>
  </head>
  <body style="margin: 0; padding: 32px 16px; background: #f4efe3">
    {# Some mail clients drop the attributes of <html>, so the direction is repeated here. #}
    <div
      dir="{{ direction }}"
      style="max-width: 440px; margin: 0 auto; padding: 32px; border: 1px solid #e5dcc4;
        border-radius: 22px; background: #ffffff; color: #2d2418; text-align: center;
        font: 16px/1.6 Helvetica, Arial, sans-serif; overflow-wrap: anywhere"
    >
      <img src="{{ mark_url }}" alt="Fanoos" width="56" height="56" />
      <h1 style="margin: 12px 0; font: bold 24px/1.4 Georgia, serif">{{ strings.heading }}</h1>
      <p style="margin: 0 0 24px">{{ strings.body }}</p>
      {% block action %}{% endblock %}
      <p style="margin: 24px 0 0; color: #6e5f47; font-size: 13px">{{ strings.footer }}</p>
    </div>
  </body>
</html>
