{% extends "public_page.html" %}
{% block title %}Link expired{% endblock %}
{% block content %}
<h1>This link has expired</h1>
<p class="text-secondary">A reset link works once, for an hour. Tap "Forgot password" in the app to get a new one.</p>
<a class="button" href="manjira://">Open Manjira</a>
{% endblock %}
