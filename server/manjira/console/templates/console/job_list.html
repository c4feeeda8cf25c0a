{# Part of the uploads page and of a song's page, which both hold the form "job-actions". #}
{% import "console/ui.html" as ui with context %}
{% set return_query = "?" ~ {"next": "/songs/" ~ job_song_id if job_song_id else "/uploads?show=" ~ job_filter} | urlencode %}
{% set shown_jobs = jobs | selectattr("kind", "eq", "replacement_audio") | list if job_song_id else jobs %}
{% if not job_song_id %}
<header class="section-header">
  <nav class="segments" aria-label="Uploads">
    {{ ui.segment("/console/uploads", "All", job_filter == "all") }}
    {{ ui.segment("/console/uploads?show=running", "Preparing", job_filter == "running", job_counts.running_count) }}
    {{ ui.segment("/console/uploads?show=failed", "Failed", job_filter == "failed", job_counts.failed_count) }}
  </nav>
  {% if retry_form %}
  <div class="actions">
    {{ retry_form.language(aria_label=retry_form.language.label.text, class="chip") }}
    <button class="button button-outlined" formaction="/console/uploads/retry{{ return_query }}">{{ ui.icon("rotate-ccw") }}Retry all failed</button>
  </div>
  {% endif %}
</header>
{% endif %}
{% if shown_jobs %}
<ul class="row-list job-list{{ ' card' if not job_song_id }}" role="list">
  {% for job in shown_jobs %}
  {% set is_replacement = job.kind == "replacement_audio" %}
  <li class="job-{{ job.status }}"{% if job.status in ("queued", "running") %} data-pending{% endif %}>
    <span class="row-icon">{{ ui.icon({"queued": "clock", "running": "audio-lines", "succeeded": "check", "failed": "circle-alert"}[job.status]) }}</span>
    <span class="summary-text">
      <span class="summary-title">{{ job.file_name }}</span>
      {% if job.status == "failed" %}
      <span class="field-error">{{ job.failure_reason | failure }}</span>
      {% elif job.status == "running" %}
      <span class="caption">Preparing · {{ job.progress_percent }}%</span>
      <progress max="100" value="{{ job.progress_percent }}" aria-label="Preparing {{ job.file_name }}"></progress>
      {% elif job.status == "queued" %}
      <span class="caption">Waiting its turn · uploaded {{ job.created_at | age }}</span>
      {% else %}
      {% set outcomes = {"updated": "Audio replaced"} if is_replacement else {"added": "Added", "updated": "Updated an existing song"} %}
      <span class="caption">{{ [outcomes.get(job.outcome, "Already in the catalogue"), job.finished_at and job.finished_at | age] | details }}</span>
      {% if job.warning %}<span class="field-hint">{{ job.warning | sentence }}</span>{% endif %}
      {% endif %}
    </span>
    {% if job.status == "failed" %}
    <span class="actions">
      <button class="button button-text" form="job-actions" formaction="/console/uploads/{{ job.id }}/retry{{ return_query }}">Retry</button>
      <button class="button button-text" form="job-actions" formaction="/console/uploads/{{ job.id }}/dismiss{{ return_query }}">Dismiss</button>
    </span>
    {% elif job.status == "succeeded" and (not job_song_id or loop.first) %}
    {{ ui.link_button("/console/songs/" ~ job.song_id, "Reload" if job_song_id else "Open song", variant="text") }}
    {% endif %}
  </li>
  {% endfor %}
</ul>
{% elif not job_song_id %}
{{ ui.empty_state(
  {"all": "No uploads yet", "running": "Nothing is being prepared", "failed": "Nothing has failed"}[job_filter],
  "Each file is listed here with its progress. You can leave this page once the files are sent.") }}
{% endif %}
{% if not job_song_id %}{{ ui.numbered_pagination(page_number, has_next_page) }}{% endif %}
