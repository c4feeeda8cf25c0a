{% extends "console/layout.html" %}
{% import "console/ui.html" as ui with context %}
{% import "console/fields.html" as fields with context %}
{% set section_url = "/console/" ~ section.name %}
{% block title %}{{ section.name | title }}{% endblock %}
{% block content %}
<header class="page-header">
  <h1>{{ section.name | title }}</h1>
  {{ ui.link_button(section_url ~ "/new", "New " ~ section.noun, "plus") }}
</header>
{{ fields.filter_bar(filters, "Search " ~ section.name) }}
{% if listing.items %}
<div class="cover-grid">
  {% for item in listing.items %}
  {% set is_withdrawn = item.song_count and not item.active_song_count %}
  {{ ui.card_link(section_url ~ "/" ~ item.id, item.id, item.artwork_url, item.title,
    [item.language | language_name, item.year if item.active_song_count else "Withdrawn" if is_withdrawn else "No songs"], is_withdrawn) }}
  {% endfor %}
</div>
{% elif filters.q.data or filters.language.data %}
{% call ui.empty_state("No " ~ section.name ~ " match", "Try another spelling, or another language.") %}
{{ ui.link_button(section_url, "Show all " ~ section.name) }}
{% endcall %}
{% else %}
{{ ui.empty_state("No " ~ section.name ~ " yet", "Create one here, then upload its songs.") }}
{% endif %}
{{ ui.cursor_pagination(listing) }}
{% endblock %}
