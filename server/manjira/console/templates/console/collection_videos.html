{% extends "console/collection.html" %}
{% import "console/ui.html" as ui with context %}
{% import "console/fields.html" as fields with context %}
{% block tab %}
<div class="columns">
  {% if videos %}
  <ul class="card row-list" role="list">
    {% for video in videos %}
    <li>
      {# Thumbnails are on other hosts, from which the console loads nothing. #}
      <span class="row-icon">{{ ui.icon("video") }}</span>
      <span class="summary-text">
        <span class="summary-title">{{ video.title }}</span>
        <a class="caption" href="{{ video.embed_url }}" target="_blank" rel="noopener noreferrer">{{ video.embed_url }}</a>
      </span>
      {{ ui.post_button(request.url.path ~ "/" ~ video.id ~ "/delete", "Remove", "text",
        confirmation=("Remove this video?", "“" ~ video.title ~ "” will no longer be offered to listeners.")) }}
    </li>
    {% endfor %}
  </ul>
  {% else %}
  {{ ui.empty_state("No videos yet", "Videos added here appear under Related videos for every song of this " ~ section.noun ~ ".") }}
  {% endif %}
  <form class="card stack" method="post" data-warn-unsaved novalidate>
    <h2>Add a video</h2>
    {{ ui.csrf_input() }}
    {{ fields.input(form.link, placeholder="https://") }}
    {{ fields.input(form.title) }}
    {{ fields.input(form.thumbnail_url, placeholder="https://") }}
    <div class="actions"><button class="button">Add video</button></div>
  </form>
</div>
{% endblock %}
