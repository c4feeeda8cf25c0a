{% extends "console/layout.html" %}
{% import "console/ui.html" as ui with context %}
{% block title %}Overview{% endblock %}
{% macro status_card(href, icon_name, count, label, needs_attention) %}
<a class="card status-card{{ ' needs-attention' if needs_attention }}" href="{{ href }}">
  <span class="status-card-icon">{{ ui.icon(icon_name) }}</span>
  <span><strong>{{ count | number }}</strong> {{ label }}</span>
  {{ ui.icon("chevron-right") }}
</a>
{% endmacro %}
{% block content %}
{% set song_count = totals | sum(attribute="active_song_count") %}
<header class="page-header"><h1>Overview</h1></header>
<div class="overview-summary">
  <section class="total-card">
    {% include "rosette.html" %}
    <p>In the app now</p>
    <h2>{{ song_count | counted("song") }}</h2>
    <p>{{ [
      totals | sum(attribute="album_count") | counted("album"),
      totals | sum(attribute="movie_count") | counted("movie"),
      totals | length | counted("language"),
    ] | details }}</p>
    {{ ui.link_button("/console/uploads", "Upload songs", "upload") }}
  </section>
  {{ status_card("/console/reports", "flag", open_report_count, "open report" if open_report_count == 1 else "open reports", open_report_count) }}
  {{ status_card("/console/uploads?show=running", "audio-lines", job_counts.running_count, "being prepared", false) }}
  {{ status_card("/console/uploads?show=failed", "circle-alert", job_counts.failed_count, "failed upload" if job_counts.failed_count == 1 else "failed uploads", job_counts.failed_count) }}
</div>
{% if totals %}
<header class="section-header"><h2>By language</h2></header>
<div class="card table-card" tabindex="0" role="region" aria-label="Totals by language">
  <table class="totals">
    <thead>
      <tr><th scope="col">Language</th><td class="wide-only"></td><th scope="col">Songs</th><th scope="col" class="wide-only">Withdrawn</th><th scope="col">Albums</th><th scope="col">Movies</th></tr>
    </thead>
    <tbody>
      {% for row in totals %}
      <tr>
        <th scope="row"><a href="/console/songs?language={{ row.language }}">{{ row.language | language_name }}</a></th>
        <td class="totals-bar wide-only"><svg aria-hidden="true"><rect rx="4" height="8" width="{{ (100 * row.active_song_count / (totals[0].active_song_count or 1)) | round(1) }}%"/></svg></td>
        <td>{{ row.active_song_count | number }}</td>
        <td class="text-secondary wide-only">{{ row.withdrawn_song_count | number }}</td>
        <td class="text-secondary">{{ row.album_count | number }}</td>
        <td class="text-secondary">{{ row.movie_count | number }}</td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{% endif %}
{% if newest_songs %}
<header class="section-header"><h2>Newly added</h2><a class="text-link" href="/console/songs">See all</a></header>
<div class="cover-grid">
  {% for song in newest_songs %}
  {{ ui.card_link("/console/songs/" ~ song.id, song.id, song.artwork_url, song.title, [song.language | language_name, song.added_at | age], song.status == "withdrawn") }}
  {% endfor %}
</div>
{% else %}
{{ ui.empty_state("Add your first songs", "Upload a few recordings, and listeners can play them within minutes.") }}
{% endif %}
{% endblock %}
