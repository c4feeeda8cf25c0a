{% extends "document.html" %}
{% block head %}<link rel="stylesheet" href="/static/public.css">{% endblock %}
{% block body %}
<header class="wordmark">{% include "rosette.html" %} manjira</header>
<main>{% block content %}{% endblock %}</main>
{% endblock %}
