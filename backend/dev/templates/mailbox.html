<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta http-equiv="refresh" content="5" />
    <title>Fanoos development mailbox</title>
    <style>
      body { max-width: 680px; margin: 32px auto; padding: 0 16px; background: #f4efe3; color: #2d2418; font: 15px/1.5 sans-serif; }
      article { margin: 16px 0; padding: 16px 24px; border: 1px solid #e5dcc4; border-radius: 18px; background: #fff; }
      h2 { margin: 4px 0; font-size: 17px; }
      p { white-space: pre-wrap; overflow-wrap: anywhere; }
      small { color: #6e5f47; }
      a { color: #8b5a00; }
    </style>
  </head>
  <body>
    <h1>Development mailbox</h1>
    {% for message in messages %}
    <article>
      <small>To {{ message.recipient }}</small>
      <h2 dir="auto">{{ message.subject }}</h2>
      <p dir="auto">{{ message.text | urlize(target="_blank") }}</p>
    </article>
    {% else %}
    <p>No mail yet. Sign-in codes and review invites appear here, newest first.</p>
    {% endfor %}
  </body>
</html>
