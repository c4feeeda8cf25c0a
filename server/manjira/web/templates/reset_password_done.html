{% extends "public_page.html" %}
{% block title %}Password changed{% endblock %}
{% block content %}
<h1>Password changed</h1>
<p class="text-secondary">You're signed out on all your devices. Sign in again with your new password.</p>
<a class="button" href="manjira://">Open Manjira</a>
{% endblock %}
