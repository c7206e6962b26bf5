from dataclasses import dataclass

from django.db import models


class RejectionCode(models.TextChoices):
    INVALID = "invalid"
    PARENT_NOT_FOUND = "parent_not_found"
    DAILY_CAP = "daily_cap"
    INSUFFICIENT_BALANCE = "insufficient_balance"


@dataclass(frozen=True)
class Rejection:
    entity: str
    id: str
    code: RejectionCode
