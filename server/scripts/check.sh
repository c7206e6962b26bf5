#!/usr/bin/env bash
set -euo pipefail
cd "$(dirname "$0")/.."

ruff check .
ruff format --check .
mypy
lint-imports --no-logo
python manage.py makemigrations --check --dry-run --settings dev.settings
