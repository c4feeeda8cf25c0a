{% extends "public_page.html" %}
{% set details = [song.native_title, song.singer, song.album_title or song.movie_title] | select | join(" · ") %}
{% block title %}{{ song.title }}{% endblock %}
{% block head %}
{{ super() }}
<meta property="og:site_name" content="Manjira">
<meta property="og:type" content="music.song">
<meta property="og:title" content="{{ song.title }}">
<meta property="og:description" content="{{ details or 'Listen on Manjira' }}">
<meta property="og:url" content="{{ public_url }}/share/songs/{{ song.id }}">
<meta property="music:duration" content="{{ song.duration_sec }}">
<meta name="twitter:card" content="summary">
{% if song.artwork_url %}
<meta property="og:image" content="{{ public_url }}{{ song.artwork_url }}?size=player">
{% endif %}
{% endblock %}
{% block content %}
{% if song.artwork_url %}<img class="artwork" src="{{ song.artwork_url }}?size=card" alt="">{% endif %}
<h1>{{ song.title }}</h1>
<p class="text-secondary">{{ details }}</p>
<a class="button" href="manjira://songs/{{ song.id }}">Listen in Manjira</a>
<p class="footnote text-secondary">Opens in the Manjira app on your phone.</p>
{% endblock %}
