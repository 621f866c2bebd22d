{% for reason, report_count in reason_counts %}
  <div class="reason">{{ reason }} <small>× {{ report_count }}</small></div>
{% endfor %}
