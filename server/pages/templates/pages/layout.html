{% load i18n %}{% get_current_language as language %}<!doctype html>
{% comment %}
The layout of every email and page. Mail clients lack flexbox, CSS variables and SVG, so it uses
tables, literal colors and PNG images. The colors are the app's tokens. Emails set `public_url`;
pages leave it empty, which makes their URLs relative.
{% endcomment %}
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <meta name="format-detection" content="telephone=no, date=no">
  <meta name="robots" content="noindex">
  <title>{% block title %}{{ subject }}{% endblock %}</title>
  <link rel="icon" href="{{ public_url }}{% url 'image' 'logo' %}">
  <style>
    body { margin: 0; -webkit-text-size-adjust: 100%; }
    body, .page { background-color: #f6f6f7; }
    table { width: 100%; border-collapse: collapse; }
    td { padding: 0; }
    img { display: block; border: 0; }
    h1, p { margin: 0; }
    h1 { font-size: 28px; line-height: 34px; font-weight: 700; letter-spacing: -0.02em; }
    .page {
      padding: 40px 20px; color: #0a0a0a; font-size: 16px; line-height: 24px;
      font-family: Geist, -apple-system, "Segoe UI", Roboto, "Helvetica Neue", Arial, "Hiragino Sans", "Yu Gothic", sans-serif;
    }
    .container { max-width: 440px; margin: 0 auto; }
    .wordmark { font-size: 20px; font-weight: 700; letter-spacing: -0.02em; color: #0a0a0a; }
    .card { margin: 20px 0; padding: 24px 20px; border: 1px solid #e5e5e8; border-radius: 16px; background-color: #ffffff; }
    .label { margin-bottom: 8px; font-size: 12px; line-height: 16px; font-weight: 600; letter-spacing: 0.08em; text-transform: uppercase; }
    .description { margin-top: 8px; }
    .description, .secondary { color: #525252; }
    .secondary { font-size: 14px; line-height: 20px; }
    .divided td { border-top: 1px solid #e5e5e8; }
    .field { margin: 20px 0 12px; border-radius: 12px; background-color: #f0f0f2; }
    .button {
      display: block; box-sizing: border-box; width: 100%; margin-top: 20px; padding: 15px 16px; border: 0; border-radius: 14px;
      background-color: #0a0a0a; color: #fafafa !important; font-family: inherit; font-size: 16px; line-height: 22px;
      font-weight: 600; text-align: center; text-decoration: none; cursor: pointer;
    }
    .button:hover { opacity: 0.85; }
    .footer { padding: 0 4px; font-size: 13px; line-height: 20px; }
    .label, .footer, .footer a { color: #6b6b6b; }
    .footer a { display: inline-block; padding: 12px 0; font-weight: 600; }
  </style>
  {# A mail client may drop a whole style element for one rule that it lacks, so these stand apart. #}
  <style>
    h1 { text-wrap: balance; }
    h1:lang(ja) { font-size: 24px; letter-spacing: 0; }
    h1, .description, .secondary, .footer { word-break: auto-phrase; }
    @media (prefers-color-scheme: dark) {
      body, .page { background-color: #0a0a0a; }
      .page, .wordmark { color: #fafafa; }
      .card { border-color: #262626; background-color: #141414; }
      .description, .secondary { color: #a3a3a3; }
      .divided td { border-color: #262626; }
      .field { background-color: #1c1c1c; }
      .button { background-color: #fafafa; color: #0a0a0a !important; }
      .label, .footer, .footer a { color: #8a8a8a; }
    }
  </style>
  {% block head %}{% endblock %}
</head>
<body>
  <div style="display: none">{% block inbox_preview %}{% endblock %}</div>
  <div class="page" role="main">
    <div class="container">
      <table role="presentation">
        <tr>
          <td width="52"><img src="{{ public_url }}{% url 'image' 'logo' %}" width="40" height="40" alt=""></td>
          <td class="wordmark">Fukuro</td>
        </tr>
      </table>
      <div class="card">{% block content %}{% endblock %}</div>
      <div class="footer">{% block footer %}{% endblock %}</div>
    </div>
  </div>
</body>
</html>
