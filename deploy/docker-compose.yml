name: fukuro

x-server: &server
  build:
    context: ../server
    dockerfile: ../deploy/Dockerfile
  env_file: .env
  environment:
    DATABASE_URL: postgres://fukuro:${POSTGRES_PASSWORD:?}@postgres/fukuro
    REDIS_URL: redis://redis:6379/0
    PUSH_GATEWAY_URL: http://push-gateway:8088
    # The host's nginx.
    NUM_PROXIES: ${NUM_PROXIES:-1}
  depends_on:
    migrate:
      condition: service_completed_successfully
    redis:
      condition: service_healthy
  restart: unless-stopped

x-worker: &worker
  <<: *server
  # A sender runs for up to 55 s, plus its last request. Killing it loses its current batch.
  stop_grace_period: 90s

services:
  migrate:
    <<: *server
    command: python manage.py migrate
    depends_on:
      postgres:
        condition: service_healthy
    restart: "no"

  api:
    <<: *server
    ports:
      - 127.0.0.1:8000:8000
    healthcheck:
      test: python -c "import urllib.request as r; r.urlopen('http://localhost:8000/health')"
      interval: 30s
      timeout: 5s

  push-worker:
    <<: *worker
    command: celery --app config worker --hostname push@%h --queues default --concurrency 4

  email-worker:
    <<: *worker
    command: celery --app config worker --hostname email@%h --queues email --concurrency 2

  beat:
    <<: *server
    command: celery --app config beat --schedule /tmp/beat-schedule

  # It accepts unauthenticated requests, so its port must never be published.
  push-gateway:
    image: appleboy/gorush:1.23.0
    command: -c /etc/gorush/config.yml
    environment:
      GORUSH_ANDROID_ENABLED: ${ANDROID_PUSH_ENABLED:-true}
      GORUSH_IOS_ENABLED: ${IOS_PUSH_ENABLED:-true}
      GORUSH_IOS_KEY_ID: ${APNS_KEY_ID:-}
      GORUSH_IOS_TEAM_ID: ${APNS_TEAM_ID:-}
      GORUSH_IOS_PRODUCTION: ${APNS_PRODUCTION:-true}
    volumes:
      - ./gorush/config.yml:/etc/gorush/config.yml:ro
      - ./secrets:/run/secrets:ro
    restart: unless-stopped

  postgres:
    image: postgres:17
    environment:
      POSTGRES_USER: fukuro
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes:
      - postgres-data:/var/lib/postgresql/data
    healthcheck:
      # Over TCP, because the temporary server of the first start listens on the socket only.
      test: pg_isready --host 127.0.0.1 --username fukuro
      interval: 5s
      retries: 12
    restart: unless-stopped

  # It holds nothing that must survive a restart.
  redis:
    image: redis:7-alpine
    command: [redis-server, --save, ""]
    healthcheck:
      test: redis-cli ping
      interval: 5s
    restart: unless-stopped

volumes:
  postgres-data:
