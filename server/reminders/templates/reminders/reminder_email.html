{% extends "pages/layout.html" %}
{% load i18n %}

{% block head %}
  <style>
    .materials { margin-top: 12px; }
    .materials td { padding: 12px 0; }
    .material-name { font-weight: 600; line-height: 22px; word-break: break-word; }
  </style>
{% endblock %}

{% block inbox_preview %}{% for material in materials %}{{ material.name }}{% if not forloop.last %} · {% endif %}{% endfor %}{% endblock %}

{% block content %}
  <p class="label">{{ date }}</p>
  <h1>{{ subject }}</h1>
  <p class="description">{% translate "A few minutes now helps it stick." %}</p>
  <table class="materials" role="presentation">
    {% for material in materials %}
      <tr{% if not forloop.first %} class="divided"{% endif %}>
        <td width="52"><img src="{{ public_url }}{% url 'image' material.type %}" width="40" height="40" alt=""></td>
        <td>
          <p class="material-name">{{ material.name }}</p>
          <p class="secondary">{% blocktranslate count count=material.task_count %}{{ count }} review{% plural %}{{ count }} reviews{% endblocktranslate %}</p>
        </td>
      </tr>
    {% endfor %}
    {% if unlisted_material_count %}
      <tr class="divided">
        <td class="secondary" colspan="2" style="padding-bottom: 0">{% blocktranslate count count=unlisted_material_count %}and {{ count }} more material{% plural %}and {{ count }} more materials{% endblocktranslate %}</td>
      </tr>
    {% endif %}
  </table>
  <a class="button" href="{{ public_url }}{% url 'open-app' %}">{% translate "Open Fukuro" %}</a>
{% endblock %}

{% block footer %}
  <p>{% translate "You turned on email reminders in Fukuro. You can change the time in Settings." %}</p>
  <a href="{{ unsubscribe_url }}">{% translate "Unsubscribe" %}</a>
{% endblock %}
