{% extends "console/layout.html" %}
{% import "console/ui.html" as ui with context %}
{% import "console/fields.html" as fields with context %}
{% block title %}Featured{% endblock %}
{% block content %}
<header class="page-header">
  <div>
    <h1>Featured</h1>
    <p class="text-secondary">Home offers one deity or theme a day. A festival takes the place of its weekday.</p>
  </div>
  {{ ui.link_button("/console/featured/festivals/new", "New festival", "plus") }}
</header>
<div class="columns columns-even">
  <form class="card stack" method="post" action="/console/featured/weekdays" data-warn-unsaved>
    <header class="card-header"><h2>Every week</h2></header>
    {{ fields.hidden_inputs(form) }}
    {% for field in form if field.choices %}
    <div class="weekday">
      {{ ui.artwork(field.data, field.data and deities_by_id[field.data].artwork_url) }}
      <span>
        {{ field.label }}
        {% if field.data and field.data not in playable_deity_ids %}<span class="caption">Hidden: no songs</span>{% endif %}
      </span>
      {{ field() }}
    </div>
    {% endfor %}
    <div class="actions"><button class="button">Save weekdays</button></div>
  </form>
  <section class="card stack">
    <header class="card-header">
      <h2>Festivals</h2>
      <nav class="segments" aria-label="Festivals">
        {{ ui.segment("/console/featured", "Upcoming", not is_past) }}
        {{ ui.segment("/console/featured?past=true", "Past", is_past) }}
      </nav>
    </header>
    {% if listing.items %}
    <ul class="row-list" role="list">
      {% for festival in listing.items %}
      <li>
        <a class="summary" href="/console/featured/festivals/{{ festival.id }}">
          <span class="row-icon date-tile"><strong>{{ festival.falls_on.day }}</strong>{{ festival.falls_on.strftime("%b") }}</span>
          <span class="summary-text">
            <span class="summary-title">{{ festival.name }}</span>
            <span class="caption">{{ [festival.deity_name, festival.falls_on.strftime("%A"), festival.falls_on.year, "Hidden: no songs" if festival.deity_id not in playable_deity_ids] | details }}</span>
          </span>
          {{ ui.icon("chevron-right") }}
        </a>
      </li>
      {% endfor %}
    </ul>
    {{ ui.cursor_pagination(listing) }}
    {% else %}
    {{ ui.empty_state("No past festivals" if is_past else "No festivals ahead", "Most dates move each year, so add each year's separately.") }}
    {% endif %}
  </section>
</div>
{% endblock %}
