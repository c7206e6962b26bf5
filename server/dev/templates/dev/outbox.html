<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>Fukuro outbox</title>
    <style>
      body { max-width: 40rem; margin: 2rem auto; padding: 0 1rem; font: 16px/1.5 system-ui, sans-serif; }
      article { margin: 0.75rem 0; padding: 1rem; border: 1px solid #8884; border-radius: 12px; overflow-wrap: anywhere; }
      article h3 { margin: 0; font-size: 1rem; }
      article p { margin: 0.5rem 0 0; white-space: pre-wrap; }
    </style>
  </head>
  <body>
    <h1>Outbox</h1>
    <p>What the development server would have sent since it started, newest first.</p>

    <h2>Emails</h2>
    {% for email in emails reversed %}
      <article>
        <small>{{ email.to }}</small>
        <h3>{{ email.subject }}</h3>
        <p>{{ email.body }}</p>
      </article>
    {% empty %}
      <p>No emails yet.</p>
    {% endfor %}

    <h2>Pushes</h2>
    {% for push in pushes reversed %}
      <article>
        <small>{{ push.token }}</small>
        <h3>{{ push.title }}</h3>
        <p>{{ push.body }}</p>
      </article>
    {% empty %}
      <p>No pushes yet.</p>
    {% endfor %}
  </body>
</html>
