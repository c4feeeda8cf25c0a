{% extends "console/layout.html" %}
{% import "console/ui.html" as ui with context %}
{% from "console/report_list.html" import report_list with context %}
{% set is_open = shown_status in ("open", "in_progress") %}
{% block title %}Reports{% endblock %}
{% block content %}
<header class="page-header">
  <div>
    <h1>Reports</h1>
    <p class="text-secondary">Problems that listeners met, by song. They see the status that you set.</p>
  </div>
</header>
<nav class="segments" aria-label="Reports">
  {{ ui.segment("/console/reports", "Open", is_open, open_report_count) }}
  {{ ui.segment("/console/reports?show=resolved", "Resolved", shown_status == "resolved") }}
  {{ ui.segment("/console/reports?show=rejected", "Rejected", shown_status == "rejected") }}
</nav>
<div class="stack">
  {% for group in groups %}
  {% set song = group.song %}
  {% set has_several = group.report_count > 1 %}
  <section class="card report-group" aria-label="{{ song.title }}">
    <header>
      {{ ui.song_summary(song, [group.report_count | counted("report"), song.album_title or song.movie_title, song.language | language_name]) }}
      {{ ui.play_button(song, "tonal") }}
      {% if is_open %}
      {% set action = "/console/songs/" ~ song.id ~ "/reports/status/" %}
      {% set query = "?" ~ {"created_until": group.newest_created_at.isoformat(), "next": current_path} | urlencode %}
      <form class="actions" method="post">
        {{ ui.csrf_input() }}
        <button class="button button-outlined" formaction="{{ action }}in_progress{{ query }}">In progress</button>
        <button class="button button-outlined" formaction="{{ action }}rejected{{ query }}">Reject{{ " all" if has_several }}</button>
        <button class="button" formaction="{{ action }}resolved{{ query }}">Resolve{{ " all" if has_several }}</button>
      </form>
      {% endif %}
    </header>
    {{ report_list(group.reports, has_actions=has_several) }}
    {% if group.report_count > group.reports | length %}
    <a class="text-link" href="/console/songs/{{ song.id }}/reports">See all {{ group.report_count | counted("report") }}</a>
    {% endif %}
  </section>
  {% else %}
  {% if page_number > 1 %}
  {{ ui.empty_state("No more reports", "The rest are on the earlier pages.") }}
  {% elif is_open %}
  {{ ui.empty_state("No open reports", "When a listener reports a song, it appears here.") }}
  {% else %}
  {{ ui.empty_state("No " ~ shown_status ~ " reports", "Reports move here from Open when you close them.") }}
  {% endif %}
  {% endfor %}
</div>
{{ ui.numbered_pagination(page_number, has_next_page) }}
{% endblock %}
