{% extends "public_page.html" %}
{% block title %}Song not available{% endblock %}
{% block content %}
<h1>This song isn't available</h1>
<p class="text-secondary">It may have been removed, or the link may be incomplete. Try searching for it in the app.</p>
<a class="button" href="manjira://">Open Manjira</a>
{% endblock %}
