from io import BytesIO
from uuid import uuid4

from PIL import Image

WRITER_EMAIL = "writer@example.com"
READER_EMAIL = "reader@example.com"


def build_snapshot(*, title="The Last Ferry", language="en", action="Rain falls.", photo_ids=()):
    return {
        "script": {
            "title": title,
            "language": language,
            "bilingual": False,
            "pageLayout": {
                "paper": "letter",
                "topMargin": 72,
                "bottomMargin": 72,
                "showsSceneNumbers": True,
                "paragraphStyles": {},
            },
        },
        "elements": [
            {"id": "heading-1", "type": "heading", "text": "EXT. DOCK - NIGHT", "lang": language},
            {"id": "action-1", "type": "action", "text": action, "lang": language},
        ],
        "scenes": [{"headingElementId": "heading-1", "number": "1", "photoIds": list(photo_ids)}],
    }


def build_review_request(*, email=READER_EMAIL, script_id="script-1", **snapshot_options):
    return {
        "scriptId": script_id,
        "email": email,
        "draftFingerprint": "fingerprint-1",
        "snapshot": build_snapshot(**snapshot_options),
    }


def build_note_request(**overrides):
    note = {"id": str(uuid4()), "elementId": "action-1", "quote": "Rain falls.", "body": "Good."}
    return note | overrides


def build_image(size=(40, 20), image_format="JPEG", mode="RGB", **save_options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **save_options)
    return output.getvalue()
