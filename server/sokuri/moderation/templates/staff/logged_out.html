{% extends "admin/base_site.html" %}

{% block content %}
  <p class="description">You can close this page, or <a href="{% url 'staff:login' %}">log in again</a>.</p>
{% endblock %}
