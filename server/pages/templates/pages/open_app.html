{% extends "pages/layout.html" %}
{% load i18n %}

{% block title %}{% translate "Open Fukuro" %}{% endblock %}

{% block head %}<meta http-equiv="refresh" content="0; url={{ app_url }}">{% endblock %}

{% block content %}
  <h1>{% translate "Continue in the app" %}</h1>
  <p class="description">{% translate "If nothing happens, open Fukuro on your phone." %}</p>
  <a class="button" href="{{ app_url }}">{% translate "Open Fukuro" %}</a>
{% endblock %}
