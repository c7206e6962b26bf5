{% extends "pages/layout.html" %}
{% load i18n %}

{% block head %}
  <style>
    .code { padding: 20px 0 20px 0.2em; font-size: 36px; line-height: 44px; font-weight: 700; letter-spacing: 0.2em; text-align: center; }
  </style>
{% endblock %}

{% block inbox_preview %}{% translate "Enter this code in Fukuro to confirm your email address." %}{% endblock %}

{% block content %}
  <h1>{% translate "Your code" %}</h1>
  <p class="description">{% translate "Enter this code in Fukuro to confirm your email address." %}</p>
  <p class="field code">{{ code }}</p>
  <p class="secondary">{% blocktranslate %}It works once, for {{ lifetime_minutes }} minutes. Don’t share it with anyone.{% endblocktranslate %}</p>
{% endblock %}

{% block footer %}
  <p>{% translate "If you didn’t ask for a code, you can ignore this email." %}</p>
{% endblock %}
