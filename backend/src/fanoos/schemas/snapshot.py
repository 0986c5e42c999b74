"""The part of a script that a reader may see. A field that is absent here is never stored."""

from typing import Annotated, Literal, Self, TypeVar
from uuid import UUID

from pydantic import Field, model_validator
from pydantic.json_schema import SkipJsonSchema

from fanoos.schemas.common import Language, OpaqueId, Schema
from fanoos.schemas.limits import (
    MAX_ELEMENT_COUNT,
    MAX_ELEMENT_LENGTH,
    MAX_PHOTO_COUNT,
    MAX_TITLE_LENGTH,
)

Item = TypeVar("Item")

# Validation stops at the first invalid item, so a large body cannot produce millions of errors.
FailFastList = Annotated[list[Item], Field(fail_fast=True)]
# An optional field of the document model: left out of the JSON rather than null.
Absent = SkipJsonSchema[None]

Alignment = Literal["start", "center", "end"]


class ParagraphStyle(Schema):
    start_indent: float
    end_indent: float
    first_line_indent: float
    space_before: float = Field(ge=0)
    line_spacing: float = Field(gt=0)
    alignment: Alignment
    is_uppercase: bool
    is_bold: bool
    keeps_with_next: bool


class StyleOverrides(Schema):
    start_indent: float | Absent = None
    end_indent: float | Absent = None
    first_line_indent: float | Absent = None
    space_before: Annotated[float, Field(ge=0)] | Absent = None
    line_spacing: Annotated[float, Field(gt=0)] | Absent = None
    alignment: Alignment | Absent = None
    is_uppercase: bool | Absent = None
    is_bold: bool | Absent = None
    keeps_with_next: bool | Absent = None


class PageLayout(Schema):
    paper: Literal["letter", "a4"]
    top_margin: float = Field(ge=0)
    bottom_margin: float = Field(ge=0)
    shows_scene_numbers: bool
    paragraph_styles: dict[str, ParagraphStyle] = Field(fail_fast=True)


class EmphasisRange(Schema):
    style: Literal["bold", "italic", "underline"]
    start: int = Field(ge=0)
    end: int = Field(gt=0)


class SnapshotElement(Schema):
    id: OpaqueId
    type: Literal["heading", "action", "character", "parenthetical", "dialogue", "transition"]
    text: str = Field(max_length=MAX_ELEMENT_LENGTH)
    lang: Language
    revision_mark: OpaqueId | Absent = None
    emphasis_ranges: FailFastList[EmphasisRange] | Absent = None
    is_dual_dialogue: bool | Absent = None
    starts_new_page: bool | Absent = None
    alignment: Alignment | Absent = None
    style_name: str | Absent = None
    style_overrides: StyleOverrides | Absent = None
    is_omitted: bool | Absent = None


class SnapshotScene(Schema):
    heading_element_id: OpaqueId
    number: str
    photo_ids: FailFastList[UUID]


class SnapshotScript(Schema):
    title: str = Field(min_length=1, max_length=MAX_TITLE_LENGTH)
    language: Language
    bilingual: bool
    page_layout: PageLayout


class Snapshot(Schema):
    script: SnapshotScript
    elements: FailFastList[SnapshotElement] = Field(min_length=1, max_length=MAX_ELEMENT_COUNT)
    scenes: FailFastList[SnapshotScene] = Field(max_length=MAX_ELEMENT_COUNT)

    def list_photo_ids(self) -> list[UUID]:
        return [photo_id for scene in self.scenes for photo_id in scene.photo_ids]

    @model_validator(mode="after")
    def validate_photo_count(self) -> Self:
        photo_count = len(self.list_photo_ids())
        if photo_count > MAX_PHOTO_COUNT:
            raise ValueError(f"photo count {photo_count} exceeds {MAX_PHOTO_COUNT}")
        return self

    @model_validator(mode="after")
    def validate_element_ids(self) -> Self:
        if len({element.id for element in self.elements}) < len(self.elements):
            raise ValueError("element ids must be unique")
        return self
