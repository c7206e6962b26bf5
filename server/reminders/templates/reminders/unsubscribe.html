{% extends "pages/layout.html" %}
{% load i18n %}

{% block title %}{% translate "Stop email reminders?" %}{% endblock %}

{% block content %}
  <h1>{% translate "Stop email reminders?" %}</h1>
  <p class="description">{% translate "Your study log and push notifications stay as they are." %}</p>
  <form method="post">
    <button class="button">{% translate "Unsubscribe" %}</button>
  </form>
{% endblock %}

{% block footer %}
  <p>{% translate "To keep your reminders, just close this page." %}</p>
{% endblock %}
