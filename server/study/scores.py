from dataclasses import dataclass
from decimal import Decimal

from django.db import models


class TestType(models.TextChoices):
    TOEIC_LR = "TOEIC L&R", "TOEIC L&R"
    TOEIC_SW = "TOEIC S&W", "TOEIC S&W"
    EIKEN = "EIKEN", "EIKEN"
    IELTS = "IELTS", "IELTS"
    TOEFL_IBT = "TOEFL iBT", "TOEFL iBT"
    OTHER = "other"


class ScoreScale(models.TextChoices):
    POINTS = "points"
    BAND = "band"


@dataclass(frozen=True)
class ScoreRange:
    minimum: int
    maximum: int
    step: Decimal

    def __contains__(self, score: Decimal) -> bool:
        return self.minimum <= score <= self.maximum and score % self.step == 0


# Keyed by test type and score scale. Only TOEFL iBT has a scale.
SCORE_RANGES: dict[tuple[str, str | None], ScoreRange] = {
    (TestType.TOEIC_LR, None): ScoreRange(10, 990, step=Decimal(5)),
    (TestType.TOEIC_SW, None): ScoreRange(0, 400, step=Decimal(10)),
    (TestType.EIKEN, None): ScoreRange(0, 3400, step=Decimal(1)),
    (TestType.IELTS, None): ScoreRange(0, 9, step=Decimal("0.5")),
    (TestType.TOEFL_IBT, ScoreScale.POINTS): ScoreRange(0, 120, step=Decimal(1)),
    (TestType.TOEFL_IBT, ScoreScale.BAND): ScoreRange(1, 6, step=Decimal("0.5")),
    (TestType.OTHER, None): ScoreRange(0, 10_000, step=Decimal("0.01")),
}
