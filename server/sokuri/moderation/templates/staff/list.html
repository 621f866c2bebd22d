{% extends "admin/change_list.html" %}
{% load admin_list static %}

{% block content %}
  <p class="description">{{ cl.model_admin.description }}</p>
  {% for spec in cl.filter_specs %}{% admin_list_filter cl spec %}{% endfor %}
  {% if cl.result_count %}
    <form id="changelist-form" method="post">
      {% csrf_token %}
      {% result_list cl %}
    </form>
    {% if cl.multi_page %}{% pagination cl %}{% endif %}
  {% else %}
    <div class="empty-state">
      <img src="{% static 'staff/images/basket.webp' %}" alt="">
      {{ cl.model_admin.empty_message }}
    </div>
  {% endif %}
{% endblock %}
