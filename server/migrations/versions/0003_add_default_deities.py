"""Add the default deities and weekday features"""

from uuid import uuid4

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

# Name, native name, alternative names, and the ISO weekday on which Home features the deity.
DEFAULT_DEITIES = [
    ("Shiva", "शिव", ["Shiv", "Mahadev", "Shankar", "Bholenath"], 1),
    ("Hanuman", "हनुमान", ["Bajrangbali", "Anjaneya", "Maruti"], 2),
    ("Ganesha", "गणेश", ["Ganesh", "Ganpati", "Vinayaka", "Pillaiyar"], 3),
    ("Krishna", "कृष्ण", ["Kanha", "Govinda", "Gopal", "Shyam", "Kannan", "Kishan"], 4),
    ("Devi", "देवी", ["Durga", "Amba", "Kali", "Lakshmi", "Saraswati", "Amman"], 5),
    ("Vishnu", "विष्णु", ["Narayana", "Venkateswara", "Balaji", "Perumal"], 6),
    ("Rama", "राम", ["Ram", "Raghava", "Raghupati"], 7),
    ("Vitthal", "विठ्ठल", ["Vithoba", "Pandurang"], None),
    ("Murugan", "முருகன்", ["Kartikeya", "Subramanya", "Skanda"], None),
    ("Sai Baba", "साईं बाबा", ["Sai", "Sainath"], None),
    ("Gurbani", "ਗੁਰਬਾਣੀ", ["Shabad", "Waheguru"], None),
]


def upgrade() -> None:
    for name, native_name, alternative_names, iso_weekday in DEFAULT_DEITIES:
        deity_id = uuid4()
        op.get_bind().execute(
            sa.text(
                "INSERT INTO deities (id, name, native_name, alternative_names, sort_key)"
                " VALUES (:id, :name, :native_name, :alternative_names, :sort_key)"
            ),
            {
                "id": deity_id,
                "name": name,
                "native_name": native_name,
                "alternative_names": alternative_names,
                "sort_key": name.lower(),
            },
        )
        if iso_weekday is not None:
            op.get_bind().execute(
                sa.text("INSERT INTO weekday_features VALUES (:iso_weekday, :deity_id)"),
                {"iso_weekday": iso_weekday, "deity_id": deity_id},
            )
