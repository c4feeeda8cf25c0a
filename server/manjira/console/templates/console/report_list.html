{% import "console/ui.html" as ui with context %}

{% macro report_list(reports, has_actions=true) %}
{% set type_labels = {"load": "Won't load", "play": "Won't play", "wrong_audio": "Wrong audio", "quality": "Poor quality", "other": "Other"} %}
<ul class="report-list" role="list">
  {% for report in reports %}
  {% set is_open = report.status in ("open", "in_progress") %}
  <li>
    <div>
      <p>
        <strong>{{ type_labels[report.type] }}</strong>
        <span class="badge {{ {'in_progress': 'badge-accent', 'resolved': 'badge-success'}.get(report.status, '') }}">{{ report.status | replace("_", " ") | capitalize }}</span>
        <span class="caption">{{ report.created_at | age }}</span>
      </p>
      {% if report.note %}<p class="report-note">{{ report.note }}</p>{% endif %}
    </div>
    {% if has_actions or not is_open %}
    <form class="actions" method="post">
      {{ ui.csrf_input() }}
      {% for status, label in (("in_progress", "In progress"), ("rejected", "Reject"), ("resolved", "Resolve")) if is_open and status != report.status %}
      {{ status_button(report, status, label) }}
      {% else %}
      {{ status_button(report, "open", "Reopen") }}
      {% endfor %}
    </form>
    {% endif %}
  </li>
  {% endfor %}
</ul>
{% endmacro %}

{% macro status_button(report, status, label) %}
<button class="button button-text" formaction="/console/reports/{{ report.id }}/status/{{ status }}?{{ {'next': current_path} | urlencode }}">{{ label }}</button>
{% endmacro %}
