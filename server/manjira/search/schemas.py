from manjira.catalogue.schemas import Album, Movie, Song
from manjira.schemas import Schema


class SearchResults(Schema):
    songs: list[Song]
    albums: list[Album]
    movies: list[Movie]
