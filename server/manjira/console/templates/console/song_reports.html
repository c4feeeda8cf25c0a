{% extends "console/layout.html" %}
{% import "console/ui.html" as ui with context %}
{% from "console/report_list.html" import report_list with context %}
{% block title %}Reports of {{ song.title }}{% endblock %}
{% block content %}
{% include "console/song_header.html" %}
<header class="section-header"><h2>Reports</h2><a class="text-link" href="/console/songs/{{ song.id }}">Edit this song</a></header>
{% if listing.items %}
<section class="card report-group">{{ report_list(listing.items) }}</section>
{{ ui.cursor_pagination(listing) }}
{% else %}
{{ ui.empty_state("No reports", "No listener has reported this song.") }}
{% endif %}
{% endblock %}
