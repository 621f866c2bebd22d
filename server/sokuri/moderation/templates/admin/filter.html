<nav class="chips" aria-label="Filter by {{ title }}">
  {% for choice in choices %}
    <a href="{{ choice.query_string|iriencode }}"{% if choice.selected %} aria-current="true"{% endif %}>{{ choice.display }}</a>
  {% endfor %}
</nav>
