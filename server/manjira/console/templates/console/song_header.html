{% import "console/ui.html" as ui with context %}
{% set is_withdrawn = song.status == "withdrawn" %}
{{ ui.back_link("/console/songs", "Songs") }}
<header class="detail-header{{ ' is-withdrawn' if is_withdrawn }}">
  {{ ui.artwork(song.id, song.artwork_url, "card") }}
  <div class="detail-header-text">
    <span class="badge{{ ' badge-success' if not is_withdrawn }}">{{ "Withdrawn" if is_withdrawn else "In the app" }}</span>
    <h1>{{ song.title }}</h1>
    <p class="text-secondary">
      {{ [song.native_title, song.language | language_name, song.duration_sec | duration] | details }}
      {% if song.album_id %} · <a href="/console/albums/{{ song.album_id }}">{{ song.album_title }}</a>{% endif %}
      {% if song.movie_id %} · <a href="/console/movies/{{ song.movie_id }}">{{ song.movie_title }}</a>{% endif %}
    </p>
  </div>
  <form class="actions" method="post"
    action="/console/songs/status/{{ 'active' if is_withdrawn else 'withdrawn' }}?{{ {'next': current_path} | urlencode }}">
    {{ ui.csrf_input() }}
    <input type="hidden" name="song_id" value="{{ song.id }}">
    {% if is_withdrawn %}
    <button class="button button-outlined">{{ ui.icon("rotate-ccw") }}Restore</button>
    {% else %}
    <button class="button button-outlined" data-confirm-title="Withdraw this song?"
      data-confirm-message="Listeners won't be able to play it. Its ratings and playlist entries are kept, and you can restore it at any time.">{{ ui.icon("eye-off") }}Withdraw</button>
    {% endif %}
    {{ ui.play_button(song, "primary") }}
  </form>
</header>
