{# The buttons submit the list's form, which holds the CSRF token. #}
<div class="decisions">
  {% for decision in decisions %}
    <button class="decision decision-{{ decision.name }}" formaction="{% url 'staff:case_'|add:decision.name case.id %}">{{ decision.label }}</button>
  {% endfor %}
</div>
