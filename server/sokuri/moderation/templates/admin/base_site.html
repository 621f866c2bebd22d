{% extends "admin/base.html" %}
{% load static %}

{% block title %}{{ title }} | {{ site_title }}{% endblock %}

{# Our style sheets follow the system theme, and come last so that they override the stock ones. #}
{% block dark-mode-vars %}{% endblock %}
{% block responsive %}
  {{ block.super }}
  <link rel="stylesheet" href="{% static 'staff/theme.css' %}">
  <link rel="stylesheet" href="{% static 'staff/layout.css' %}">
  <link rel="stylesheet" href="{% static 'staff/lists.css' %}">
  <link rel="icon" href="{% static 'staff/images/basket.webp' %}">
{% endblock %}

{% block header %}
  <header class="staff-header">
    <a class="brand" href="{% url 'staff:index' %}">
      <img src="{% static 'staff/images/basket.webp' %}" alt="">{{ site_header }}
    </a>
    {% if has_permission %}
      <nav aria-label="Sections">
        {% for section in sections %}
          <a href="{{ section.url }}"{% if section.url == request.path %} aria-current="page"{% endif %}>{{ section.title }}</a>
        {% endfor %}
      </nav>
      <form class="account" method="post" action="{% url 'staff:logout' %}">
        {% csrf_token %}
        <span>{{ user.email }}</span>
        <a href="{% url 'staff:password_change' %}">Password</a>
        <button type="submit">Log out</button>
      </form>
    {% endif %}
  </header>
{% endblock %}

{% block nav-breadcrumbs %}{% endblock %}
