{# The frame of an album's or movie's pages. `collection` is none while it is being created. #}
{% extends "console/layout.html" %}
{% import "console/ui.html" as ui with context %}
{% block title %}{{ collection.title if collection else "New " ~ section.noun }}{% endblock %}
{% block content %}
{{ ui.back_link("/console/" ~ section.name, section.name | title) }}
{% if collection %}
{% set collection_url = "/console/" ~ section.name ~ "/" ~ collection.id %}
{% set withdrawn_count = collection.song_count - collection.active_song_count %}
<header class="detail-header{{ ' is-withdrawn' if withdrawn_count and not collection.active_song_count }}">
  {{ ui.artwork(collection.id, collection.artwork_url, "card") }}
  <div class="detail-header-text">
    {% if collection.active_song_count %}
    <span class="badge badge-success">In the app</span>
    {% else %}
    <span class="badge">{{ "Withdrawn" if withdrawn_count else "Hidden until it has a song" }}</span>
    {% endif %}
    <h1>{{ collection.title }}</h1>
    <p class="text-secondary">{{ [collection.native_title, collection.language | language_name, collection.year, collection.song_count | counted("song"), collection.like_count and collection.like_count | counted("like")] | details }}</p>
  </div>
  <div class="actions">
    {% if collection.active_song_count %}
    {{ ui.post_button(collection_url ~ "/status/withdrawn", "Withdraw all", icon_name="eye-off", confirmation=(
      "Withdraw " ~ collection.active_song_count | counted("song") ~ "?",
      "Listeners won't be able to play anything from this " ~ section.noun ~ ". You can restore its songs at any time.")) }}
    {% elif withdrawn_count %}
    {{ ui.post_button(collection_url ~ "/status/active", "Restore all", icon_name="rotate-ccw", confirmation=(
      "Restore " ~ withdrawn_count | counted("song") ~ "?",
      "This includes songs that were withdrawn one at a time.")) }}
    {% else %}
    {{ ui.post_button(collection_url ~ "/delete", "Delete", icon_name="trash", confirmation=(
      "Delete this " ~ section.noun ~ "?", "Its video links are deleted with it. This can't be undone.")) }}
    {% endif %}
    {{ ui.link_button("/console/uploads?" ~ section.noun ~ "_id=" ~ collection.id, "Add songs", "plus") }}
  </div>
</header>
<nav class="segments" aria-label="{{ section.noun | title }}">
  {% for path, label in (("", "Tracks"), ("/details", "Details"), ("/videos", "Videos")) %}
  {{ ui.segment(collection_url ~ path, label, request.url.path == collection_url ~ path) }}
  {% endfor %}
</nav>
{% else %}
<header class="page-header"><h1>New {{ section.noun }}</h1></header>
{% endif %}
{% block tab %}{% endblock %}
{% endblock %}
