<div class="post">
  {% if case.content.photo_key %}
    {% url 'staff:case_photo' case.id as photo_url %}
    <a href="{{ photo_url }}" target="_blank"><img class="photo" src="{{ photo_url }}" alt="Photo of {{ case.content.dish_name }}" loading="lazy"></a>
  {% else %}
    <span class="photo">No photo</span>
  {% endif %}
  <div>
    {% if case.content %}
      <strong>{{ case.content.dish_name }}</strong>
      <p class="user-text">{{ case.content.note }}</p>
      {% if case.content.recipe_title %}<p class="user-text">Recipe: {{ case.content.recipe_title }}</p>{% endif %}
    {% else %}
      <strong>Deleted or made private</strong>
      <p>Your decision applies if the cook shares it again.</p>
    {% endif %}
    <small>No. {{ case.id }} · by {{ case.author.display_name }} · reported {{ case.reported_at|date:"M j, H:i e" }}</small>
  </div>
</div>
