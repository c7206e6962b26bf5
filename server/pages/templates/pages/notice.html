{% extends "pages/layout.html" %}
{% load i18n %}

{% block title %}{{ title }}{% endblock %}

{% block content %}
  <h1>{{ title }}</h1>
  <p class="description">{{ description }}</p>
  <a class="button" href="{% url 'open-app' %}">{% translate "Open Fukuro" %}</a>
{% endblock %}
