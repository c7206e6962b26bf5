# The image of the API, the workers and beat. Its build context is server/.

FROM python:3.11-slim AS builder
WORKDIR /app
RUN pip install --no-cache-dir "poetry>=2.2,<3"
COPY pyproject.toml poetry.lock ./
RUN POETRY_VIRTUALENVS_IN_PROJECT=true poetry install --only main --compile --no-interaction

FROM python:3.11-slim
WORKDIR /app
ENV PATH=/app/.venv/bin:$PATH PYTHONUNBUFFERED=1
RUN useradd --uid 10001 --no-create-home fukuro
COPY --from=builder /app/.venv .venv
COPY . .
USER fukuro
EXPOSE 8000
# The access log would record the signed tokens of export and unsubscribe links.
CMD ["uvicorn", "config.asgi:application", "--host", "0.0.0.0", "--lifespan", "off", "--no-access-log"]
