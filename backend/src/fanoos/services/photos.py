from uuid import UUID

from sqlalchemy import delete, select

from fanoos.context import get_settings
from fanoos.errors import ApiError, ErrorCode
from fanoos.models import Invite, Photo, db, release_connection
from fanoos.services.images import convert_photo
from fanoos.services.invites import get_open_invite, get_own_invite
from fanoos.services.rate_limits import enforce_rate_limit


def save_photo(writer_id: UUID, invite_id: UUID, photo_id: UUID, content: bytes) -> None:
    get_own_invite(writer_id, invite_id)
    release_connection()
    enforce_rate_limit(get_settings().photo_limit_per_writer, f"photo:{writer_id}")
    jpeg = convert_photo(content)

    invite = get_open_invite(invite_id, lock=True)
    if photo_id not in invite.draft_photo_ids:
        raise ApiError(ErrorCode.NOT_FOUND, f"photo {photo_id} is not listed in the snapshot")
    db.session.merge(Photo(invite_id=invite_id, id=photo_id, jpeg=jpeg))
    db.session.commit()


def get_photo(invite_id: UUID, photo_id: UUID) -> bytes:
    jpeg = db.session.scalar(
        select(Photo.jpeg).where(Photo.invite_id == invite_id, Photo.id == photo_id)
    )
    if jpeg is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"photo {photo_id} does not exist")
    return jpeg


def delete_unlisted_photos(invite: Invite) -> None:
    db.session.execute(
        delete(Photo).where(Photo.invite_id == invite.id, Photo.id.not_in(invite.draft_photo_ids))
    )


def list_missing_photo_ids(invite: Invite) -> list[UUID]:
    stored_ids = set(db.session.scalars(select(Photo.id).where(Photo.invite_id == invite.id)))
    return [photo_id for photo_id in invite.draft_photo_ids if photo_id not in stored_ids]
