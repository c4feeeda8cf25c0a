{% extends "console/layout.html" %}
{% import "console/ui.html" as ui with context %}
{% import "console/fields.html" as fields with context %}
{% block title %}{{ song.title }}{% endblock %}
{% block content %}
{% include "console/song_header.html" %}
<div class="columns">
  <form class="card stack" method="post" enctype="multipart/form-data" data-warn-unsaved novalidate>
    <h2>Details</h2>
    {{ fields.hidden_inputs(form) }}
    <div class="field-grid">
      {{ fields.input(form.title) }}
      {{ fields.input(form.native_title) }}
      {{ fields.input(form.singer) }}
      {{ fields.input(form.language) }}
      {{ fields.collection_picker(form.album_id) }}
      {{ fields.collection_picker(form.movie_id) }}
      <div class="field-pair">{{ fields.input(form.disc_number) }}{{ fields.input(form.track_number) }}</div>
      {{ fields.input(form.deity_id) }}
      {{ fields.input(form.lyrics, "field-wide", rows=9) }}
    </div>
    {{ fields.artwork_input(form.artwork_hash, song.id, "Without its own artwork, a song shows its album's or movie's.", song.artwork_url) }}
    <div class="actions"><button class="button">Save changes</button></div>
  </form>
  <aside class="stack">
    <section class="card stack">
      <h2>Listeners</h2>
      <dl class="facts">
        <dt>Rating</dt>
        <dd>{% if song.rating_count %}{{ song.average_rating }} from {{ song.rating_count | counted("rating") }}{% else %}None yet{% endif %}</dd>
        <dt>Reactions</dt>
        <dd>{{ song.like_count | counted("like") }}, {{ song.dislike_count | counted("dislike") }}</dd>
        <dt>Reports</dt>
        <dd><a href="/console/songs/{{ song.id }}/reports">{{ open_report_count | number if open_report_count else "None" }} open</a></dd>
        <dt>Added</dt>
        <dd>{{ song.added_at | date }}</dd>
      </dl>
    </section>
    <section class="card stack">
      <div>
        <h2>Replace the audio</h2>
        <p class="caption">Ratings and playlist entries stay. The current recording plays until the new one is ready.</p>
      </div>
      <form method="post" action="/console/songs/{{ song.id }}/audio" enctype="multipart/form-data" data-upload
        data-confirm-title="Replace this song's audio?">
        {{ ui.csrf_input() }}
        {{ fields.upload_input(upload_limits, "Choose a recording", false) }}
      </form>
      <form id="job-actions" method="post" hidden>{{ ui.csrf_input() }}</form>
      <div data-jobs-url="/console/uploads/jobs?song_id={{ song.id }}">{% include "console/job_list.html" %}</div>
    </section>
    {% if edited_fields %}
    <section class="card">
      <h2>Kept on import</h2>
      <p class="caption">These were changed here, so importing again leaves them as they are.</p>
      <p class="badge-list">
        {% for name in edited_fields %}<span class="badge">{{ form[name].label.text if name in form else "Audio" }}</span>{% endfor %}
      </p>
    </section>
    {% endif %}
  </aside>
</div>
{% endblock %}
