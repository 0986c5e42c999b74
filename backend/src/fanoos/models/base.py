from datetime import datetime

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import DateTime, MetaData, Text
from sqlalchemy.orm import DeclarativeBase, registry

NAMING_CONVENTION = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
}


class Base(DeclarativeBase):
    metadata = MetaData(naming_convention=NAMING_CONVENTION)
    registry = registry(
        metadata=metadata, type_annotation_map={datetime: DateTime(timezone=True), str: Text}
    )


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def release_connection() -> None:
    """End a read-only transaction, so that a slow upload or conversion holds no connection."""
    db.session.commit()
