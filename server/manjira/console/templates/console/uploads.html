{% extends "console/layout.html" %}
{% import "console/ui.html" as ui with context %}
{% import "console/fields.html" as fields with context %}
{% block title %}Uploads{% endblock %}
{% block content %}
<header class="page-header">
  <div>
    <h1>Uploads</h1>
    <p class="text-secondary">Titles, singers, artwork and lyrics come from each file's tags. A song appears in the app once it is ready.</p>
  </div>
</header>
<form class="card upload-card" method="post" action="/console/uploads" enctype="multipart/form-data" data-upload>
  {{ ui.csrf_input() }}
  <div class="stack">
    <div>
      <h2>Describe the songs</h2>
      <p class="caption">Optional. What you choose applies to the files that you add next, whatever their tags say.</p>
    </div>
    <div class="field-grid">
      {{ fields.input(form.language) }}
      {{ fields.input(form.deity_id) }}
      {{ fields.collection_picker(form.album_id) }}
      {{ fields.collection_picker(form.movie_id) }}
    </div>
  </div>
  <div class="upload-target">{{ fields.upload_input(upload_limits, "Drop audio files here, or choose them", true) }}</div>
</form>
<form id="job-actions" method="post">
  {{ ui.csrf_input() }}
  <div data-jobs-url="/console/uploads/jobs?show={{ job_filter }}&amp;page={{ page_number }}">{% include "console/job_list.html" %}</div>
</form>
{% endblock %}
