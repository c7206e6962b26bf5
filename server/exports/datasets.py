"""The columns and rows of each export."""

from collections.abc import AsyncIterator, Callable, Sequence
from dataclasses import dataclass
from decimal import Decimal
from typing import Generic, TypeVar

from channels.db import database_sync_to_async
from django.db.models import Q, QuerySet
from django.utils import translation
from django.utils.translation import gettext, gettext_noop

from accounts.models import SyncedRecord
from exports.csv_format import BYTE_ORDER_MARK, Cell, format_rows
from study.models import MaterialType, ScoreRecord, StudySession
from study.scores import ScoreScale, TestType

PAGE_SIZE = 1000

RecordT = TypeVar("RecordT", bound=SyncedRecord)

MATERIAL_TYPE_LABELS: dict[str, str] = {
    MaterialType.TEXTBOOK: gettext_noop("Textbook"),
    MaterialType.APP: gettext_noop("App"),
    MaterialType.VIDEO: gettext_noop("Video"),
    MaterialType.SCHOOL: gettext_noop("School"),
    MaterialType.OTHER: gettext_noop("Other"),
}
SCORE_SCALE_LABELS: dict[str, str] = {ScoreScale.POINTS: "0-120", ScoreScale.BAND: "1-6"}


@dataclass(frozen=True, kw_only=True)
class Dataset(Generic[RecordT]):
    records: QuerySet[RecordT]
    # Rows are sorted by this field, oldest first.
    date_field: str
    # Message ids, which are translated when the header row is written.
    column_labels: Sequence[str]
    build_row: Callable[[RecordT], Sequence[Cell]]

    async def stream_csv(self, *, user_id: str, language: str) -> AsyncIterator[str]:
        """Yield the CSV page by page. A stalled download holds no database connection."""
        with translation.override(language):
            header = format_rows([[gettext(label) for label in self.column_labels]])
        yield BYTE_ORDER_MARK + header

        page = await self._read_page(user_id=user_id, after=None)
        while page:
            with translation.override(language):
                rows = format_rows(self.build_row(record) for record in page)
            yield rows
            page = await self._read_page(user_id=user_id, after=page[-1])

    @database_sync_to_async
    def _read_page(self, *, user_id: str, after: RecordT | None) -> list[RecordT]:
        records = self.records.filter(user_id=user_id, deleted_at=None)
        if after is not None:
            after_date = getattr(after, self.date_field)
            records = records.filter(
                Q((f"{self.date_field}__gt", after_date))
                | Q((self.date_field, after_date), pk__gt=after.pk)
            )
        return list(records.order_by(self.date_field, "pk")[:PAGE_SIZE])


def _build_session_row(session: StudySession) -> list[Cell]:
    type_label = gettext(MATERIAL_TYPE_LABELS[session.material.type])
    return [session.study_date, session.material.name, type_label, session.minutes, session.note]


def _build_score_row(record: ScoreRecord) -> list[Cell]:
    # Drops the column's trailing zeros. `normalize` alone would write 620 as 6.2E+2.
    score = Decimal(f"{record.score.normalize():f}")
    return [record.taken_on, _format_test_name(record), score, record.note]


def _format_test_name(record: ScoreRecord) -> str:
    if record.custom_name is not None:
        return record.custom_name
    if record.score_scale is not None:
        return f"{record.test_type} ({SCORE_SCALE_LABELS[record.score_scale]})"
    return gettext("EIKEN") if record.test_type == TestType.EIKEN else record.test_type


DATASETS: dict[str, Dataset[StudySession] | Dataset[ScoreRecord]] = {
    "sessions": Dataset(
        records=StudySession.objects.select_related("material"),
        date_field="study_date",
        column_labels=[
            gettext_noop("Date"),
            gettext_noop("Material"),
            gettext_noop("Type"),
            gettext_noop("Minutes"),
            gettext_noop("What you studied"),
        ],
        build_row=_build_session_row,
    ),
    "scores": Dataset(
        records=ScoreRecord.objects.all(),
        date_field="taken_on",
        column_labels=[
            gettext_noop("Date taken"),
            gettext_noop("Test"),
            gettext_noop("Score"),
            gettext_noop("Note"),
        ],
        build_row=_build_score_row,
    ),
}
